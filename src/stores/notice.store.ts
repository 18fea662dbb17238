import { ZodError } from 'zod';
import { create } from 'zustand';

type ToastTone = 'info' | 'error';

interface Toast {
  message: string;
  tone: ToastTone;
}

interface Question {
  title: string;
  message: string;
}

interface NoticeState {
  /** The one on screen. Its component calls `dismissToast` on a tap or after a while. */
  toast: Toast | null;
  waiting: readonly Toast[];
  confirmation: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useNoticeStore = create<NoticeState>(() => ({
  toast: null,
  waiting: [],
  confirmation: null,
}));

/** A new message replaces plain news, but waits behind an error, which must not go unread. */
export function showToast(message: string, tone: ToastTone = 'info'): void {
  const errors = queuedToasts().filter((one) => one.tone === 'error');
  if (errors.some((error) => error.message === message)) return;
  showInOrder([...errors, { message, tone }]);
}

export const dismissToast = (): void => showInOrder(useNoticeStore.getState().waiting);

function queuedToasts(): Toast[] {
  const { toast, waiting } = useNoticeStore.getState();
  return toast ? [toast, ...waiting] : [];
}

function showInOrder(toasts: readonly Toast[]): void {
  useNoticeStore.setState({ toast: toasts[0] ?? null, waiting: toasts.slice(1) });
}

export function confirmDelete(question: Question): Promise<boolean> {
  useNoticeStore.getState().confirmation?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useNoticeStore.setState({ confirmation: null });
      resolve(confirmed);
    };
    useNoticeStore.setState({ confirmation: { ...question, answer } });
  });
}

/** Whether the write went through. If not, the user is told so until a retry works. */
export async function reportedWrite(action: string, write: Promise<unknown>): Promise<boolean> {
  const failure = `Could not ${action}.`;
  try {
    await write;
    showInOrder(queuedToasts().filter(({ message }) => !message.startsWith(failure)));
    return true;
  } catch (error) {
    // A form checks against what this tab knows, so another tab's change can still break a rule.
    const cause =
      error instanceof ZodError
        ? error.issues[0]!.message
        : "The device's storage is full or cannot be reached.";
    showToast(`${failure} ${cause}`, 'error');
    return false;
  }
}
