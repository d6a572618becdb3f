import fc from 'fast-check';

import {parseRichDoc, serializeRichDoc} from '../../src/utils/rich_doc_html';
import {createIncrementalParser} from '../../src/utils/rich_doc_parser';
import {
  buildCheckBlock,
  buildChecklist,
  buildParagraph,
  buildParagraphs,
  buildRun,
} from '../fakes/note_builders';

describe('parseRichDoc', () => {
  it.each([
    [
      'iOS',
      '<html>\n<p><b>한</b> a  b</p>\n<br>\n<ul data-type="checkbox">\n<li checked>😀</li>\n<li>\u200B</li>\n</ul>\n</html>',
    ],
    [
      'Android',
      '<html>\n<p><b>&#54620;</b> a&nbsp; b</p>\n<br>\n<ul data-type="checkbox">\n<li checked>&#128512;</li>\n<li></li>\n</ul>\n</html>',
    ],
    [
      'browser',
      '<html><p><b>한</b> a  b</p><br><ul data-type="checkbox"><li checked>😀</li><li></li></ul></html>',
    ],
  ])('reads the %s dialect', (_, html) => {
    expect(parseRichDoc(html).blocks).toEqual([
      {
        type: 'paragraph',
        checked: false,
        runs: [buildRun('한', {bold: true}), buildRun(' a  b')],
      },
      buildParagraph(''),
      buildCheckBlock('😀', true),
      buildCheckBlock(''),
    ]);
  });

  it.each([
    ['iOS', '<html>\n<p></p>\n</html>'],
    ['Android', '<html>\n</html>'],
    ['browser', '<html><br></html>'],
  ])('reads the empty %s input as no blocks', (_, html) => {
    expect(parseRichDoc(html)).toEqual({blocks: []});
  });

  it.each([
    ['a heading', '<h1>a</h1><p>b</p>', ['a', 'b']],
    ['a link', '<p>a <a href="https://example.com">b</a></p>', ['a b']],
    ['a colour', '<p><span style="color: red">a</span>b</p>', ['ab']],
    ['a bullet list', '<ul><li>a</li><li><p>b</p></li></ul>', ['a', 'b']],
    ['a nested list', '<ol><li>a<ul><li>b</li></ul></li></ol>', ['a', 'b']],
    ['a quote', '<blockquote>\n<p>a</p>\n</blockquote>', ['a']],
    ['an image', '<p>a<img src="a.png"/>\uFFFCb</p>', ['ab']],
    ['a script', '<script>run()</script><p>a</p>', ['a']],
    ['a line break', '<p>a<br>b</p>', ['a', 'b']],
    ['CRLF', '<p>a\r\nb</p>', ['a', 'b']],
    ['the CR that Android leaves', '<p>a&#13;</p>\n<p>b</p>', ['a', 'b']],
    ['a Unicode line separator', '<p>a&#8232;b</p>', ['a', 'b']],
    ['NUL', '<p>a\0b</p>', ['ab']],
    ['trailing blank lines', '<p>a</p><br><br>', ['a']],
    ['bare text', 'a', ['a']],
  ])('reduces %s to plain paragraphs', (_, html, expectedTexts) => {
    expect(parseRichDoc(html)).toEqual(buildParagraphs(expectedTexts));
  });

  it('combines nested formats', () => {
    expect(
      parseRichDoc('<p><s><u><em><strong>a</strong></em></u></s></p>').blocks,
    ).toEqual([
      buildParagraph('a', {
        bold: true,
        italic: true,
        underline: true,
        strike: true,
      }),
    ]);
  });
});

describe('serializeRichDoc', () => {
  it.each([
    ['no blocks', [], '<html><br></html>'],
    ['a blank line', ['a', '', 'b'], '<html><p>a</p><br><p>b</p></html>'],
    ['markup', ['<b> & y'], '<html><p>&lt;b&gt; &amp; y</p></html>'],
    [
      'collapsible spaces',
      [' a  b '],
      '<html><p>&#160;a&#160; b&#160;</p></html>',
    ],
  ])('writes %s', (_, texts, expectedHtml) => {
    expect(serializeRichDoc(buildParagraphs(texts))).toBe(expectedHtml);
  });

  it('keeps the space between two runs breakable', () => {
    const runs = [buildRun('a '), buildRun('b', {bold: true})];

    expect(serializeRichDoc({blocks: [{...buildParagraph(''), runs}]})).toBe(
      '<html><p>a <b>b</b></p></html>',
    );
  });

  it('puts adjacent check blocks in one list', () => {
    expect(serializeRichDoc(buildChecklist(['a', 'b'], ['a']))).toBe(
      '<html><ul data-type="checkbox"><li checked>a</li><li>b</li></ul></html>',
    );
  });

  it('centres only paragraphs', () => {
    const blocks = [buildParagraph('a'), buildCheckBlock('b')];

    expect(serializeRichDoc({blocks}, 'center')).toBe(
      '<html><p style="text-align: center">a</p><ul data-type="checkbox"><li>b</li></ul></html>',
    );
  });
});

describe('round trip', () => {
  const TOKENS = [
    ' ',
    '\t',
    'a',
    '한',
    '好',
    '👩‍👩‍👧',
    '<',
    '>',
    '&',
    '"',
    '&amp;',
    '</p>',
    '<br>',
  ];

  function getFormatKey({bold, italic, underline, strike}) {
    return String([bold, italic, underline, strike]);
  }

  const runArbitrary = fc.record({
    text: fc.string({unit: fc.constantFrom(...TOKENS), minLength: 1}),
    bold: fc.boolean(),
    italic: fc.boolean(),
    underline: fc.boolean(),
    strike: fc.boolean(),
  });
  // In a normalised document adjacent runs differ in format.
  const runsArbitrary = fc.uniqueArray(runArbitrary, {
    selector: getFormatKey,
    maxLength: 4,
  });
  const blockArbitrary = fc.oneof(
    fc.record({
      type: fc.constant('paragraph'),
      checked: fc.constant(false),
      runs: runsArbitrary,
    }),
    fc.record({
      type: fc.constant('check'),
      checked: fc.boolean(),
      runs: runsArbitrary,
    }),
  );
  const blocksArbitrary = fc
    .array(blockArbitrary)
    .filter(
      blocks =>
        blocks.at(-1)?.type !== 'paragraph' || blocks.at(-1).runs.length > 0,
    );
  const parseInputHtml = createIncrementalParser();

  it.each([
    ['full', parseRichDoc],
    ['incremental', html => parseInputHtml(html).richDoc],
  ])('is lossless through the %s parser', (_, parseHtml) => {
    fc.assert(
      fc.property(
        blocksArbitrary,
        fc.constantFrom('left', 'center'),
        (blocks, textAlign) => {
          expect(parseHtml(serializeRichDoc({blocks}, textAlign))).toEqual({
            blocks,
          });
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});
