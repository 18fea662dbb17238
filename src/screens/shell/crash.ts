import { create } from 'zustand';

import { useNoticeStore } from '@/stores/notice.store';
import { overrideSettings } from '@/stores/settings.store';
import { goLive } from '@/stores/time.store';
import { useViewStore } from '@/stores/view.store';

import { retireInitialLink } from '../use-link-values';
import { onUncaughtError } from './uncaught-errors';

const useCrashStore = create<{ error: Error | null }>(() => ({ error: null }));

onUncaughtError((thrown) => {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  useCrashStore.setState((first) => ({ error: first.error ?? error }));
});

/** Hands an error from outside React to the error boundary. */
export function useRethrowUncaught(): void {
  const error = useCrashStore((state) => state.error);
  if (error) throw error;
}

/** Puts aside whatever may have caused the error, or it would come again. Nothing is saved. */
export function resetAfterCrash(): void {
  useNoticeStore.getState().confirmation?.answer(false);
  useViewStore.setState(useViewStore.getInitialState());
  overrideSettings({ ar: false, targetId: null });
  goLive();
  retireInitialLink();
  useCrashStore.setState({ error: null });
}
