/** In UTF-16 units, as text inputs count. A caret has the same start and end. */
export interface TextSelection {
  start: number;
  end: number;
}

export type TextEdit = (text: string, selection: TextSelection) => { text: string; caret: number };

export const insert =
  (typed: string): TextEdit =>
  (text, { start, end }) => {
    const head = text.slice(0, start) + typed;
    return { text: head + text.slice(end), caret: head.length };
  };

/** Erases the selection, or else the character before the caret. */
export const erase: TextEdit = (text, { start, end }) => {
  const before = Array.from(text.slice(0, start));
  const head = (start === end ? before.slice(0, -1) : before).join('');
  return { text: head + text.slice(end), caret: head.length };
};
