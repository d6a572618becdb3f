import {
  getPlainTextOffset,
  mapCaretOffset,
  padToOffset,
} from '../../src/utils/rich_doc_caret';
import {buildChecklist, buildParagraphs} from '../fakes/note_builders';

it.each([
  [2, 2],
  [4, 3],
  [7, 6],
])(
  'converts the iOS offset %i around an empty check block to %i',
  (offset, expected) => {
    expect(getPlainTextOffset(buildChecklist(['ab', '', 'cd']), offset)).toBe(
      expected,
    );
  },
);

it.each([
  ['stays before an insertion', ['milk', 'eggs', 'tea'], false, 7],
  ['follows its text after an insertion', ['tea', 'milk', 'eggs'], false, 11],
  ['leaves removed text', ['milk'], false, 4],
  ['moves to a revealed change', ['milk', 'eggs', 'tea'], true, 13],
  ['stays when no text changed', ['milk', 'eggs'], true, 7],
])('the caret %s', (_, texts, shouldRevealChange, expectedOffset) => {
  const offset = mapCaretOffset({
    previousRichDoc: buildParagraphs(['milk', 'eggs']),
    richDoc: buildParagraphs(texts),
    offset: 7,
    shouldRevealChange,
  });

  expect(offset).toBe(expectedOffset);
});

it('restores the empty paragraphs above a caret beyond the text', () => {
  expect(padToOffset(buildParagraphs(['a']), 3)).toEqual(
    buildParagraphs(['a', '', '']),
  );
});
