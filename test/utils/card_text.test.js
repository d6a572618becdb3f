import {getBlockText} from '@paperpin/protocol/note_fields';
import fc from 'fast-check';

import {createCardExcerpt, layOutExcerpt} from '../../src/utils/card_text';
import {buildParagraphs, buildRun} from '../fakes/note_builders';

// Room for 5 lines, and so for at most 500 code units.
const TEXT_AREA = {width: 100, height: 100};
const METRICS = {fontSize: 10, lineHeight: 20};

function createBodyExcerpt(body, textArea = TEXT_AREA) {
  return createCardExcerpt({title: '', body}, textArea, METRICS);
}

function createBlocksExcerpt(blockCount) {
  return createBodyExcerpt(buildParagraphs(Array(blockCount).fill('Milk')));
}

describe('createCardExcerpt', () => {
  it('keeps no more blocks than there are lines', () => {
    expect(createBlocksExcerpt(1000).blocks).toHaveLength(5);
  });

  it('keeps no more text than could be visible', () => {
    const {blocks} = createBodyExcerpt(buildParagraphs(['a'.repeat(20000)]));

    expect(getBlockText(blocks[0])).toHaveLength(500);
  });

  it('keeps no more runs than could be visible', () => {
    const runs = Array(5000).fill(buildRun('abcd'));

    const {blocks} = createBodyExcerpt({blocks: [{type: 'paragraph', runs}]});

    expect(blocks[0].runs).toHaveLength(125);
  });

  it('does not split an emoji', () => {
    const {blocks} = createBodyExcerpt(
      buildParagraphs([`${'a'.repeat(499)}🌸`]),
    );

    expect(getBlockText(blocks[0])).toHaveLength(499);
  });

  it('drops blank paragraphs only at the end', () => {
    const {blocks} = createBodyExcerpt(buildParagraphs(['', 'Milk', ' ', '']));

    expect(blocks.map(getBlockText)).toEqual(['', 'Milk']);
  });

  it('keeps one line in an area that is lower than a line', () => {
    const excerpt = createBodyExcerpt(buildParagraphs(['Milk']), {
      width: 100,
      height: 10,
    });

    expect(excerpt.maxLineCount).toBe(1);
  });
});

describe('layOutExcerpt', () => {
  it.each([
    [[2, 3], false],
    [[2, 4], true],
  ])(
    'gives blocks of %j lines the overflow state %s',
    (lineCounts, expectedState) => {
      const {isOverflowing} = layOutExcerpt(createBlocksExcerpt(2), lineCounts);

      expect(isOverflowing).toBe(expectedState);
    },
  );

  it('counts a line for each omitted block', () => {
    const layout = layOutExcerpt(createBlocksExcerpt(1000), [2, 1, 1, 1, 1]);

    expect(layout.requiredLineCount).toBe(1001);
  });

  it('overflows when text was omitted from a block that fits', () => {
    const excerpt = createBodyExcerpt(buildParagraphs(['a'.repeat(501)]));

    expect(layOutExcerpt(excerpt, [5]).isOverflowing).toBe(true);
  });

  it('never shows a line beyond the text area', () => {
    const lineCountsArbitrary = fc.array(fc.integer({min: 1, max: 8}), {
      minLength: 1,
      maxLength: 5,
    });
    const property = fc.property(lineCountsArbitrary, lineCounts => {
      const excerpt = createBlocksExcerpt(lineCounts.length);

      const lastRange = layOutExcerpt(excerpt, lineCounts).lineRanges.at(-1);

      expect(lastRange.lineIndex + lastRange.lineCount).toBeLessThanOrEqual(5);
    });

    fc.assert(property, {seed: 1});
  });
});
