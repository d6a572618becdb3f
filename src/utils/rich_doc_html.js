import {
  CHECKLIST_START_TAG,
  createRichDoc,
  FORMAT_TAGS,
  parseHtmlFragment,
} from './rich_doc_parser';

const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};
const COLLAPSIBLE_SPACE_PATTERN = /^ | (?= |$)/g;
// The iOS input decodes numeric entities but not &nbsp;.
const NO_BREAK_SPACE_ENTITY = '&#160;';

export const EMPTY_PARAGRAPH = {type: 'paragraph', checked: false, runs: []};

export function parseRichDoc(html) {
  return createRichDoc(parseHtmlFragment(html).blocks);
}

function serializeRun(run) {
  let html = run.text
    .replace(/[&<>]/g, character => ENTITIES[character])
    .replace(COLLAPSIBLE_SPACE_PATTERN, NO_BREAK_SPACE_ENTITY);
  for (const [format, [tag]] of Object.entries(FORMAT_TAGS)) {
    if (run[format]) {
      html = `<${tag}>${html}</${tag}>`;
    }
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
  const {type, checked, runs} = blocks[index];
  const content = runs.map(serializeRun).join('');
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
