import {getAppearanceHash} from '../../src/utils/widget_images';
import {
  buildChecklist,
  buildNote,
  buildParagraph,
  buildParagraphs,
} from '../fakes/note_builders';

describe('getAppearanceHash', () => {
  const note = buildNote({body: buildParagraphs(['milk'])});
  const originalHash = getAppearanceHash(note, 'en');

  it.each([
    ['title', {title: 'Groceries'}],
    ['title with a lone surrogate', {title: '\ud83d'}],
    ['text', {body: buildParagraphs(['eggs'])}],
    [
      'text of 1,000 blocks',
      {body: buildChecklist(Array(1000).fill('가'.repeat(19)))},
    ],
    ['block type', {body: buildChecklist(['milk'])}],
    ['format', {body: {blocks: [buildParagraph('milk', {bold: true})]}}],
    ['theme', {themeId: 'receipt'}],
    ['font', {fontId: 'brush'}],
    ['colour', {colorHex: '#BCDFF7'}],
    ['pattern', {paperPattern: 'grid'}],
    ['text size', {textSize: 18}],
    ['attachment', {attachment: 'pin'}],
  ])('differs for another %s', (_, changes) => {
    expect(getAppearanceHash({...note, ...changes}, 'en')).not.toBe(
      originalHash,
    );
  });

  it('differs for another language', () => {
    expect(getAppearanceHash(note, 'ja')).not.toBe(originalHash);
  });
});
