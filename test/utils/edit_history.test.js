import {getPlainText} from '@paperpin/protocol/note_fields';

import {EMPTY_HISTORY, recordEdit} from '../../src/utils/edit_history';
import {
  buildChecklist,
  buildParagraph,
  buildParagraphs,
} from '../fakes/note_builders';

function buildDraft(text, title = '') {
  return {title, body: buildParagraphs(text.split('\n'))};
}

function recordDrafts(drafts, intervalMs = 100) {
  return drafts.slice(1).reduce(
    (history, draft, index) =>
      recordEdit(history, {
        previousDraft: drafts[index],
        draft,
        now: index * intervalMs,
      }),
    EMPTY_HISTORY,
  );
}

function getSnapshotTexts(texts, intervalMs) {
  const {undoStack} = recordDrafts(
    texts.map(text => buildDraft(text)),
    intervalMs,
  );
  return undoStack.map(draft => getPlainText(draft.body));
}

it.each([
  ['a word', ['', 'h', 'hi', 'hi!']],
  ['Hangul composition', ['', 'ㅇ', '아', '안', '않']],
  ['pinyin composition', ['', 'ni', 'ni h', 'ni hao', '你好']],
])('records %s as one step', (_, texts) => {
  expect(getSnapshotTexts(texts)).toEqual(['']);
});

it.each([
  ['a space', ['', 'a', 'a ', 'a b'], ['', 'a ']],
  ['CJK punctuation', ['', '好', '好。', '好。我'], ['', '好。']],
  ['a new block', ['', 'a', 'a\nb', 'a\nbc'], ['', 'a']],
  ['a deletion', ['', 'a', 'ab', 'a', ''], ['', 'ab']],
  ['a paste', ['', 'a', `a${'b'.repeat(30)}`], ['', 'a']],
])('ends a step at %s', (_, texts, expectedTexts) => {
  expect(getSnapshotTexts(texts)).toEqual(expectedTexts);
});

it('ends a step at a pause of one second', () => {
  expect(getSnapshotTexts(['', 'a', 'ab'], 1000)).toEqual(['', 'a']);
});

it.each([
  [
    'a format change',
    {title: '', body: {blocks: [buildParagraph('a', {bold: true})]}},
  ],
  ['a block type change', {title: '', body: buildChecklist(['a'])}],
  ['an edit of the title', buildDraft('a', 'T')],
])('records %s as a step of its own', (_, draft) => {
  const {undoStack} = recordDrafts([buildDraft(''), buildDraft('a'), draft]);

  expect(undoStack).toEqual([buildDraft(''), buildDraft('a')]);
});

it('keeps only the latest 100 snapshots', () => {
  const texts = Array.from({length: 151}, (_, index) => String(index));

  expect(getSnapshotTexts(texts, 1000)[0]).toBe('50');
});
