import {getBlockText} from '@paperpin/protocol/note_fields';

import {truncateText} from './graphemes';

// A lower bound of the width that text takes per UTF-16 code unit, reached by
// long emoji sequences. Text beyond it cannot be visible, so it is not mounted.
const MIN_CODE_UNIT_WIDTH_EM = 0.1;
// The bottom tenth of a line is blank, so it may extend past the text area.
const LINE_COUNT_TOLERANCE = 0.1;

function isBlankParagraph(block) {
  return (
    block.type === 'paragraph' && block.runs.every(run => !run.text.trim())
  );
}

/** Returns the title as a bold paragraph, then the body up to its last text. */
function getCardBlocks(title, body) {
  let blockCount = body.blocks.length;
  while (blockCount > 0 && isBlankParagraph(body.blocks[blockCount - 1])) {
    blockCount -= 1;
  }
  const titleBlocks = title.trim()
    ? [{type: 'paragraph', runs: [{text: title, bold: true}]}]
    : [];
  const blocks = titleBlocks.concat(body.blocks.slice(0, blockCount));
  return {
    // A card is ready after its blocks are laid out, so it needs at least one.
    blocks: blocks.length > 0 ? blocks : [{type: 'paragraph', runs: []}],
    bodyStartIndex: titleBlocks.length,
  };
}

/** Returns upper bounds of the text that a `width` × `height` area can show. */
function getTextCapacity({width, height}, {fontSize, lineHeight}) {
  const lineCount = Math.floor(height / lineHeight + LINE_COUNT_TOLERANCE);
  const maxLineCount = Math.max(1, lineCount);
  const maxLineLength = Math.ceil(width / (fontSize * MIN_CODE_UNIT_WIDTH_EM));
  return {maxLineCount, maxTextLength: maxLineCount * maxLineLength};
}

function truncateRuns(runs, maxLength) {
  const truncatedRuns = [];
  let remainingLength = maxLength;
  for (const run of runs) {
    if (remainingLength <= 0) {
      break;
    }
    truncatedRuns.push({...run, text: truncateText(run.text, remainingLength)});
    remainingLength -= run.text.length;
  }
  return truncatedRuns;
}

/**
 * Returns the leading blocks of a note that could be visible in `textArea`.
 * Their size depends on the area, not on the length of the note.
 */
export function createCardExcerpt({title, body}, textArea, metrics) {
  const {blocks, bodyStartIndex} = getCardBlocks(title, body);
  const {maxLineCount, maxTextLength} = getTextCapacity(textArea, metrics);
  const excerptBlocks = [];
  let remainingLength = maxTextLength;
  for (const block of blocks.slice(0, maxLineCount)) {
    excerptBlocks.push({
      ...block,
      runs: truncateRuns(block.runs, remainingLength),
    });
    remainingLength -= getBlockText(block).length;
    if (remainingLength < 0) {
      break;
    }
  }
  const omittedBlockCount = blocks.length - excerptBlocks.length;
  return {
    blocks: excerptBlocks,
    bodyStartIndex,
    maxLineCount,
    omittedBlockCount,
    isComplete: omittedBlockCount === 0 && remainingLength >= 0,
  };
}

/**
 * Fits blocks of `lineCounts` lines into `maxLineCount` lines. Returns the
 * `{lineIndex, lineCount}` of each block that has a visible line.
 */
function getVisibleLineRanges(lineCounts, maxLineCount) {
  const ranges = [];
  let lineIndex = 0;
  for (const blockLineCount of lineCounts) {
    if (lineIndex >= maxLineCount) {
      break;
    }
    const lineCount = Math.min(blockLineCount, maxLineCount - lineIndex);
    ranges.push({lineIndex, lineCount});
    lineIndex += lineCount;
  }
  return ranges;
}

/**
 * Lays out `excerpt`, whose blocks were measured at `lineCounts` lines.
 * `requiredLineCount` is a lower bound unless the excerpt is complete.
 */
export function layOutExcerpt(excerpt, lineCounts) {
  const {maxLineCount, omittedBlockCount, isComplete} = excerpt;
  const measuredLineCount = lineCounts.reduce((sum, count) => sum + count, 0);
  const requiredLineCount = isComplete
    ? measuredLineCount
    : Math.max(measuredLineCount + omittedBlockCount, maxLineCount + 1);
  return {
    lineRanges: getVisibleLineRanges(lineCounts, maxLineCount),
    visibleLineCount: Math.min(measuredLineCount, maxLineCount),
    requiredLineCount,
    isOverflowing: requiredLineCount > maxLineCount,
  };
}

/** Returns a rectangle for each visible checklist block of `excerpt`. */
export function getCheckBlockRects(excerpt, lineRanges, firstLineRect) {
  const {x, y, width, height} = firstLineRect;
  return lineRanges
    .map(({lineIndex, lineCount}, index) => ({
      blockIndex: index - excerpt.bodyStartIndex,
      x,
      y: y + lineIndex * height,
      width,
      height: lineCount * height,
    }))
    .filter((rect, index) => excerpt.blocks[index].type === 'check');
}
