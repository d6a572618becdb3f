// `families` maps a script to its font family. A script without an entry uses
// the system font.
export const NOTE_FONTS = [
  {id: 'device', nameKey: 'papers.fontDevice', premium: false, families: {}},
  {
    id: 'handwriting',
    nameKey: 'papers.fontHandwriting',
    premium: false,
    families: {
      latin: 'Paperpin Hand',
      ko: 'Paperpin Hand KO',
      ja: 'Paperpin Hand JA',
      'zh-Hans': 'Paperpin Hand ZH',
      'zh-Hant': 'Paperpin Hand ZH',
    },
  },
  {
    id: 'brush',
    nameKey: 'papers.fontBrush',
    premium: true,
    families: {
      latin: 'Paperpin Brush',
      ko: 'Paperpin Brush KO',
      ja: 'Paperpin Brush JATC',
      'zh-Hans': 'Paperpin Brush SC',
      'zh-Hant': 'Paperpin Brush JATC',
    },
  },
  {
    id: 'typewriter',
    nameKey: 'papers.fontTypewriter',
    premium: true,
    families: {latin: 'Paperpin Typewriter'},
  },
];

/** An unknown `fontId`, as a newer release can sync, gives the device font. */
export function getNoteFont(fontId) {
  return NOTE_FONTS.find(font => font.id === fontId) ?? NOTE_FONTS[0];
}
