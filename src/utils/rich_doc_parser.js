import {Parser} from 'htmlparser2';

export const CHECKLIST_START_TAG = '<ul data-type="checkbox">';
// The first tag of each format is the one that the input uses.
export const FORMAT_TAGS = {
  bold: ['b', 'strong'],
  italic: ['i', 'em'],
  underline: ['u', 'ins'],
  strike: ['s', 'del', 'strike'],
};

const FORMATS = Object.keys(FORMAT_TAGS);
const RICH_DOC_TAG_PATTERN = /^(html|p|br|li|b|i|u|s)$/;
const BLOCK_TAG_PATTERN = /^(p|li|h[1-6])$/;
const CONTAINER_TAG_PATTERN = /^(ul|ol|div|blockquote|codeblock|pre|tr)$/;
const HIDDEN_TAG_PATTERN = /^(script|style|title)$/;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// NUL, the inputs' zero-width anchor and their image placeholder.
const INVISIBLE_CHARACTER_PATTERN = /[\0\u200B\uFFFC]/g;
// Code points from 1,000 to 999,999, none of which is markup.
const CHARACTER_REFERENCES_PATTERN = /(?:&#[1-9]\d{3,5};){1,100}/g;

function startBlock(state) {
  const isCheck = state.isChecklist && state.openTags.includes('li');
  state.block = {
    type: isCheck ? 'check' : 'paragraph',
    checked: isCheck && state.isChecked,
    runs: [],
  };
  state.blocks.push(state.block);
}

function appendRun({block, openTags}, text) {
  const run = {text};
  for (const format of FORMATS) {
    run[format] = FORMAT_TAGS[format].some(tag => openTags.includes(tag));
  }
  const lastRun = block.runs.at(-1);
  if (lastRun && FORMATS.every(format => lastRun[format] === run[format])) {
    lastRun.text += text;
  } else if (text !== '') {
    block.runs.push(run);
  }
}

function sanitizeText(text) {
  // Android splits pasted lines at LF and leaves the CR of CRLF behind.
  return text
    .replace(/\r$/, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replaceAll('\u00A0', ' ');
}

function flushText(state) {
  const text = state.textChunks.splice(0).join('');
  const isIndentation = state.block === null && text.trim() === '';
  if (isIndentation || HIDDEN_TAG_PATTERN.test(state.openTags.at(-1))) {
    return;
  }
  const lines = sanitizeText(text).split(LINE_BREAK_PATTERN);
  state.hasUnsupportedMarkup ||= lines.length > 1 || text.endsWith('\r');
  lines.forEach((line, index) => {
    if (state.block === null || index > 0) {
      startBlock(state);
    }
    appendRun(state, line);
  });
}

function handleStartTag(state, tag, attributes) {
  const isChecklistTag = tag === 'ul' && attributes['data-type'] === 'checkbox';
  state.hasUnsupportedMarkup ||=
    !isChecklistTag && !RICH_DOC_TAG_PATTERN.test(tag);
  state.openTags.push(tag);
  if (tag === 'ul' || tag === 'ol') {
    state.isChecklist = isChecklistTag;
  } else if (tag === 'li') {
    state.isChecked = 'checked' in attributes;
  }

  // The paragraph in <li><p> continues the block of its list item.
  const isBlockEmpty = state.block?.runs.length === 0;
  const isBlankLine = tag === 'br' && state.block === null;
  if (isBlankLine || (BLOCK_TAG_PATTERN.test(tag) && !isBlockEmpty)) {
    startBlock(state);
  } else if (CONTAINER_TAG_PATTERN.test(tag)) {
    state.block = null;
  }
}

function handleEndTag(state, tag) {
  state.openTags.pop();
  if (
    tag === 'br' ||
    BLOCK_TAG_PATTERN.test(tag) ||
    CONTAINER_TAG_PATTERN.test(tag)
  ) {
    state.block = null;
  }
}

/**
 * Reduces `html` to RichDoc blocks. `hasUnsupportedMarkup` is true when that
 * dropped something, such as a heading or a colour. `isChecklist` describes the
 * last list that `html` opens.
 */
export function parseHtmlFragment(html) {
  const state = {
    blocks: [],
    block: null,
    openTags: [],
    textChunks: [],
    isChecklist: false,
    isChecked: false,
    hasUnsupportedMarkup: false,
  };
  const parser = new Parser({
    ontext: text => state.textChunks.push(text),
    onopentag(tag, attributes) {
      flushText(state);
      handleStartTag(state, tag, attributes);
    },
    onclosetag(tag) {
      flushText(state);
      handleEndTag(state, tag);
    },
    onend: () => flushText(state),
  });
  parser.end(html);
  const {blocks, isChecklist, hasUnsupportedMarkup} = state;
  return {blocks, isChecklist, hasUnsupportedMarkup};
}

/** Drops trailing empty paragraphs, which the three inputs report differently. */
export function createRichDoc(blocks) {
  const lastIndex = blocks.findLastIndex(
    block => block.type === 'check' || block.runs.length > 0,
  );
  return {blocks: blocks.slice(0, lastIndex + 1)};
}

// Android writes each CJK character as a numeric reference, which htmlparser2
// decodes several times slower than this.
function decodeCharacterReferences(html) {
  return html.replace(CHARACTER_REFERENCES_PATTERN, references =>
    String.fromCodePoint(...references.match(/\d+/g)),
  );
}

/**
 * Returns a parser for successive values of one input, whose HTML is a flat
 * list of blocks. It parses only the blocks that differ from the previous value
 * and returns the same objects for the others.
 */
export function createIncrementalParser() {
  let fragmentsByHtml = new Map();

  return function parseInputHtml(html) {
    const previousFragmentsByHtml = fragmentsByHtml;
    fragmentsByHtml = new Map();
    const blocks = [];
    let hasUnsupportedMarkup = false;
    let listStartTag = '';
    const parts = html.split('</p>').flatMap(part => part.split('</li>'));
    for (const part of parts) {
      const fragmentHtml = listStartTag + part;
      const fragment =
        previousFragmentsByHtml.get(fragmentHtml) ??
        parseHtmlFragment(decodeCharacterReferences(fragmentHtml));
      fragmentsByHtml.set(fragmentHtml, fragment);
      fragment.blocks.forEach(block => blocks.push(block));
      hasUnsupportedMarkup ||= fragment.hasUnsupportedMarkup;
      listStartTag = fragment.isChecklist ? CHECKLIST_START_TAG : '';
    }
    return {richDoc: createRichDoc(blocks), hasUnsupportedMarkup};
  };
}
