import { erase, insert } from './text-edit';

test.each([
  ['a key at the caret', insert('1'), 'm3', 1, 1, 'm13', 2],
  ['a key over a selection', insert('4'), 'm311', 1, 3, 'm41', 2],
  ['a key after the text was cleared', insert('m'), '', 3, 3, 'm', 1],
  ['erasing in the middle', erase, '48.5', 2, 2, '4.5', 1],
  ['erasing a selection', erase, '48.5', 1, 3, '45', 1],
  ['erasing at the start', erase, '48', 0, 0, '48', 0],
  ['erasing an emoji', erase, 'a🔭b', 3, 3, 'ab', 1],
])('%s', (_name, edit, before, start, end, text, caret) => {
  expect(edit(before, { start, end })).toEqual({ text, caret });
});
