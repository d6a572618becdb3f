import {truncateText} from '../../src/utils/graphemes';

it.each([
  ['short text', 'abc', 3, 'abc'],
  ['plain text', 'abcd', 3, 'abc'],
  ['a surrogate pair', 'ab😀', 3, 'ab'],
  ['a joined emoji', 'a👨‍👩‍👧', 6, 'a'],
  ['a combining accent', 'cafe\u0301', 4, 'caf'],
])('keeps whole graphemes of %s', (_, text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});
