import {findExceededLimit, limitTitle} from '../../src/utils/draft_limits';
import {
  buildParagraph,
  buildParagraphs,
  buildRun,
} from '../fakes/note_builders';

function buildBodyWithRuns(runCount) {
  return {
    blocks: [
      {...buildParagraph(''), runs: Array(runCount).fill(buildRun('a'))},
    ],
  };
}

it.each([
  ['20,000 characters', null, buildParagraphs(['a'.repeat(19998), 'b'])],
  [
    '20,001 characters',
    'textLength',
    buildParagraphs(['a'.repeat(19999), 'b']),
  ],
  ['1,000 blocks', null, buildParagraphs(Array(1000).fill('a'))],
  ['1,001 blocks', 'blockCount', buildParagraphs(Array(1001).fill('a'))],
  ['5,000 runs', null, buildBodyWithRuns(5000)],
  ['5,001 runs', 'runCount', buildBodyWithRuns(5001)],
])('reports the exceeded limit of %s as %s', (_, expectedLimit, body) => {
  expect(findExceededLimit(body)).toBe(expectedLimit);
});

describe('limitTitle', () => {
  const FILLER = 'a'.repeat(96);

  it.each([
    ['keeps a title at the limit', `${FILLER}yz你好`, `${FILLER}yz你好`],
    ['cuts text added at the end', `${FILLER}yz123`, `${FILLER}yz12`],
    ['cuts text added in the middle', `${FILLER}y123z`, `${FILLER}y12z`],
    [
      'drops a grapheme that fits only partly',
      `${FILLER}yz1😀`,
      `${FILLER}yz1`,
    ],
  ])('%s', (_, title, expectedTitle) => {
    expect(limitTitle(`${FILLER}yz`, title)).toBe(expectedTitle);
  });
});
