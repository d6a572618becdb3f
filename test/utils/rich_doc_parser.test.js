import {createIncrementalParser} from '../../src/utils/rich_doc_parser';
import {buildCheckBlock, buildParagraph} from '../fakes/note_builders';

it('reuses the object of an unchanged block', () => {
  const parseInputHtml = createIncrementalParser();
  const first = parseInputHtml('<html><p>a</p><p>b</p></html>');

  const second = parseInputHtml('<html><p>a</p><p>bc</p></html>');

  expect(second.richDoc.blocks[0]).toBe(first.richDoc.blocks[0]);
});

it('distinguishes equal items of different lists', () => {
  const parseInputHtml = createIncrementalParser();
  const checklistHtml = '<ul data-type="checkbox"><li>a</li><li>b</li></ul>';
  parseInputHtml(checklistHtml);

  const {richDoc} = parseInputHtml(
    `${checklistHtml}<ul><li>a</li><li>b</li></ul>`,
  );

  expect(richDoc.blocks).toEqual([
    buildCheckBlock('a'),
    buildCheckBlock('b'),
    buildParagraph('a'),
    buildParagraph('b'),
  ]);
});

it.each([
  ['<p><b><i><u><s>a</s></u></i></b></p>\n<br>', false],
  ['<ul data-type="checkbox">\n<li checked>a</li>\n<li>b</li>\n</ul>', false],
  ['<p style="text-align: center">a</p>', false],
  ['<h2>a</h2>', true],
  ['<ul><li>a</li></ul>', true],
  ['<p><a href="https://example.com">a</a></p>', true],
  ['<p><span style="color: red">a</span></p>', true],
  ['<p>a&#13;</p>', true],
])('reports unsupported markup in %j as %s', (html, expected) => {
  const parseInputHtml = createIncrementalParser();

  expect(parseInputHtml(`<html>\n${html}\n</html>`).hasUnsupportedMarkup).toBe(
    expected,
  );
});

it.each([
  ['&#54620;&#44544; &#128512;', '한글 😀'],
  ['&#60;b&#62;&#0060;i&#0062;', '<b><i>'],
  ['&amp;#54620;', '&#54620;'],
  ['&#9999999;', '\uFFFD'],
])('decodes the character references in %j', (html, expectedText) => {
  const parseInputHtml = createIncrementalParser();

  expect(parseInputHtml(`<p>${html}</p>`).richDoc.blocks).toEqual([
    buildParagraph(expectedText),
  ]);
});
