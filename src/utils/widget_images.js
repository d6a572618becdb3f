import {hashText} from './text_hash';

// Increment when NoteCard's output changes, so that an update recaptures.
const RENDERER_VERSION = 1;

/**
 * Returns a hash of everything that a capture of `note` shows. Checked state,
 * position and star are excluded. `language` selects the font of Han text.
 */
export function getAppearanceHash(note, language) {
  const appearance = [
    RENDERER_VERSION,
    language,
    note.title,
    note.body.blocks.map(block => [block.type, block.runs]),
    note.themeId,
    note.fontId,
    note.colorHex,
    note.paperPattern,
    note.textSize,
    note.attachment,
  ];
  return `${note.id}-${hashText(JSON.stringify(appearance))}`;
}

export function getImageKey({hash, width, height}) {
  return `${hash}-${width}x${height}`;
}

/** Returns an entry for the `images` of a note file. */
export function createImageEntry(target, blockRects) {
  const key = getImageKey(target);
  return {
    width: target.width,
    height: target.height,
    uncheckedName: `${key}-unchecked.jpg`,
    checkedName: blockRects.length > 0 ? `${key}-checked.jpg` : null,
    blockRects,
  };
}

export function getImageNames({uncheckedName, checkedName}) {
  return checkedName ? [uncheckedName, checkedName] : [uncheckedName];
}

export function setAllBlocksChecked(note, checked) {
  const blocks = note.body.blocks.map(block =>
    block.type === 'check' ? {...block, checked} : block,
  );
  return {...note, body: {blocks}};
}
