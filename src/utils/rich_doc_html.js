import {getBlockText} from '@paperpin/protocol/note_fields';

import {
  CHECKLIST_START_TAG,
  createRichDoc,
  FORMAT_TAGS,
  parseHtmlFragment,
} from './rich_doc_parser';

const NO_BREAK_SPACE = '\u00A0';
const COLLAPSIBLE_SPACE_PATTERN = /^ | (?= |$)/g;
const ESCAPED_CHARACTER_PATTERN = /[&<>\u00A0]/g;
const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  // The iOS input does not decode &nbsp;.
  [NO_BREAK_SPACE]: '&#160;',
};

export const EMPTY_PARAGRAPH = {type: 'paragraph', checked: false, runs: []};

export function parseRichDoc(html) {
  return createRichDoc(parseHtmlFragment(html).blocks);
}

function serializeRun(run) {
  let html = run.text.replace(
    ESCAPED_CHARACTER_PATTERN,
    character => ENTITIES[character],
  );
  for (const [format, [tag]] of Object.entries(FORMAT_TAGS)) {
    if (run[format]) {
      html = `<${tag}>${html}</${tag}>`;
    }
  }
  return html;
}

// A single space between two runs stays a space, so that the line can wrap there.
function serializeRuns(block) {
  const text = getBlockText(block).replace(
    COLLAPSIBLE_SPACE_PATTERN,
    NO_BREAK_SPACE,
  );
  let html = '';
  let start = 0;
  for (const run of block.runs) {
    const end = start + run.text.length;
    html += serializeRun({...run, text: text.slice(start, end)});
    start = end;
  }
  return html;
}

function serializeParagraph(content, textAlign) {
  if (textAlign === 'center') {
    return `<p style="text-align: center">${content}</p>`;
  }
  return content ? `<p>${content}</p>` : '<br>';
}

function serializeBlock(blocks, index, textAlign) {
  const {type, checked} = blocks[index];
  const content = serializeRuns(blocks[index]);
  if (type !== 'check') {
    return serializeParagraph(content, textAlign);
  }
  return [
    blocks[index - 1]?.type === 'check' ? '' : CHECKLIST_START_TAG,
    checked ? '<li checked>' : '<li>',
    content,
    '</li>',
    blocks[index + 1]?.type === 'check' ? '' : '</ul>',
  ].join('');
}

/** Returns HTML that the iOS, Android and browser inputs all read alike. */
export function serializeRichDoc(richDoc, textAlign = 'left') {
  const blocks = richDoc.blocks.length > 0 ? richDoc.blocks : [EMPTY_PARAGRAPH];
  const elements = blocks.map((_, index) =>
    serializeBlock(blocks, index, textAlign),
  );
  return `<html>${elements.join('')}</html>`;
}
