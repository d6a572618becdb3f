import {getBlockText, getPlainText} from '@paperpin/protocol/note_fields';
import isEqual from 'fast-deep-equal';

import {applyWidgetToggle, findToggledBlockIndex} from './widget_toggles';

// The fields of a group come from the same side.
const FIELD_GROUPS = [
  ['title'],
  ['themeId'],
  ['fontId'],
  ['colorHex'],
  ['paperPattern'],
  ['textSize'],
  ['attachment'],
  ['cardSize'],
  ['x', 'y'],
  ['starred'],
  ['deletedAt'],
];

// The body with the higher rank wins, so bold or a toggle never reverts text.
const CHANGE_RANKS = {toggles: 0, formatting: 1, text: 2};

function hasChanged(base, note, fields) {
  return !base || fields.some(field => note[field] !== base[field]);
}

function mergeFields(base, earlier, later) {
  const mergedFields = {};
  for (const fields of FIELD_GROUPS) {
    const source = hasChanged(base, later, fields) ? later : earlier;
    for (const field of fields) {
      mergedFields[field] = source[field];
    }
  }
  return mergedFields;
}

function hasEqualBlocks(base, note, selectValue) {
  return isEqual(
    base.body.blocks.map(selectValue),
    note.body.blocks.map(selectValue),
  );
}

function getChangeRank(base, note) {
  if (!base || !hasEqualBlocks(base, note, getBlockText)) {
    return CHANGE_RANKS.text;
  }
  return hasEqualBlocks(base, note, ({type, runs}) => ({type, runs}))
    ? CHANGE_RANKS.toggles
    : CHANGE_RANKS.formatting;
}

/** `note` must have the same block texts as `base`. */
function getToggles(base, note) {
  return note.body.blocks
    .map((block, blockIndex) => ({
      blockIndex,
      blockText: getBlockText(block),
      checked: block.checked,
    }))
    .filter(({checked}, index) => checked !== base.body.blocks[index].checked);
}

function transferToggles(base, source, target) {
  return getToggles(base, source).reduce(applyWidgetToggle, target).body;
}

/** For two sides that made the same text edit, so `base` has other blocks. */
function combineToggles(base, earlier, later) {
  const {blocks} = base.body;
  const isChangedSinceBase = toggle => {
    const baseBlock = blocks[findToggledBlockIndex(blocks, toggle)];
    return toggle.checked !== (baseBlock?.checked ?? false);
  };
  return getToggles(later, earlier)
    .filter(isChangedSinceBase)
    .reduce(applyWidgetToggle, later).body;
}

function isTextLost(losingText, winningText) {
  return losingText !== winningText && losingText.trim() !== '';
}

function mergeBodies(base, earlier, later) {
  const earlierRank = getChangeRank(base, earlier);
  if (earlierRank > getChangeRank(base, later)) {
    return {body: transferToggles(base, later, earlier), hasConflict: false};
  }
  if (earlierRank < CHANGE_RANKS.text) {
    return {body: transferToggles(base, earlier, later), hasConflict: false};
  }
  if (base && hasEqualBlocks(earlier, later, getBlockText)) {
    return {body: combineToggles(base, earlier, later), hasConflict: false};
  }
  return {
    body: later.body,
    hasConflict: isTextLost(
      getPlainText(earlier.body),
      getPlainText(later.body),
    ),
  };
}

/**
 * Merges two versions of a note by field. `base` is their common ancestor;
 * without one, every field counts as changed on both sides. Returns `note`,
 * which has the unsynced fields of `local`, and `conflictingNote`: the version
 * whose title or text lost, or null. `local` wins when `updatedAt` is equal.
 */
export function mergeNotes({base, local, remote}) {
  const [earlier, later] =
    remote.updatedAt > local.updatedAt ? [local, remote] : [remote, local];
  const fields = mergeFields(base, earlier, later);
  const {body, hasConflict} = mergeBodies(base, earlier, later);
  const hasTitleConflict =
    hasChanged(base, earlier, ['title']) &&
    isTextLost(earlier.title, fields.title);

  return {
    note: {
      ...local,
      ...fields,
      body,
      plainText: getPlainText(body),
      updatedAt: later.updatedAt,
    },
    conflictingNote:
      hasConflict || hasTitleConflict
        ? {...earlier, plainText: getPlainText(earlier.body)}
        : null,
  };
}
