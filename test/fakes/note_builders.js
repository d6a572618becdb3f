import {createNoteRecord} from '../../src/utils/note_records';

const DEFAULT_TIMESTAMP = Date.UTC(2027, 0, 1);

export function buildRun(text, formats) {
  return {
    text,
    bold: false,
    italic: false,
    underline: false,
    strike: false,
    ...formats,
  };
}

export function buildParagraph(text, formats) {
  const runs = text ? [buildRun(text, formats)] : [];
  return {type: 'paragraph', checked: false, runs};
}

export function buildCheckBlock(text, checked = false) {
  return {...buildParagraph(text), type: 'check', checked};
}

export function buildParagraphs(texts) {
  return {blocks: texts.map(text => buildParagraph(text))};
}

export function buildChecklist(texts, checkedTexts = []) {
  return {
    blocks: texts.map(text =>
      buildCheckBlock(text, checkedTexts.includes(text)),
    ),
  };
}

/** Returns a whole note record; `fields` may set local fields too. */
export function buildNote(fields) {
  const note = createNoteRecord({x: 16, y: 16, ...fields}, DEFAULT_TIMESTAMP);
  return {...note, ...fields};
}

/** Returns notes titled "Note 0", "Note 1" and so on. */
export function buildNotes(count, fields) {
  return Array.from({length: count}, (_, index) =>
    buildNote({title: `Note ${index}`, ...fields}),
  );
}
