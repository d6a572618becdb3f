import {getNoteScript, getTextMetrics} from '../../src/utils/note_fonts';

describe('getNoteScript', () => {
  it.each([
    ['', 'ko', 'latin'],
    ['Café 🌸', 'ja', 'latin'],
    ['Buy 우유', 'en', 'ko'],
    ['ㅎ', 'en', 'ko'],
    ['東京 ひらがな 한글', 'ja', 'ko'],
    ['東京へ', 'zh-Hans', 'ja'],
    ['ｶﾀｶﾅ', 'en', 'ja'],
    ['東京', 'ja', 'ja'],
    ['東京', 'zh-Hant', 'zh-Hant'],
    ['東京', 'ko', 'zh-Hans'],
    ['東京', 'en', 'zh-Hans'],
    ['北京・上海', 'zh-Hans', 'zh-Hans'],
    ['𠮷', 'ja', 'ja'],
  ])('maps "%s" in language %s to %s', (text, language, expectedScript) => {
    expect(getNoteScript(text, language)).toBe(expectedScript);
  });
});

describe('getTextMetrics', () => {
  it.each([
    ['device', 'ko', undefined],
    ['handwriting', 'latin', 'Paperpin Hand'],
    ['handwriting', 'ko', 'Paperpin Hand KO'],
    ['handwriting', 'ja', 'Paperpin Hand JA'],
    ['handwriting', 'zh-Hans', 'Paperpin Hand ZH'],
    ['handwriting', 'zh-Hant', 'Paperpin Hand ZH'],
    ['brush', 'latin', 'Paperpin Brush'],
    ['brush', 'ko', 'Paperpin Brush KO'],
    ['brush', 'ja', 'Paperpin Brush JATC'],
    ['brush', 'zh-Hans', 'Paperpin Brush SC'],
    ['brush', 'zh-Hant', 'Paperpin Brush JATC'],
    ['typewriter', 'ko', 'Paperpin Typewriter'],
    ['unknown', 'latin', undefined],
  ])('sets %s in %s with the family %s', (fontId, script, expectedFamily) => {
    const {fontFamily} = getTextMetrics({fontId, script, textSize: 17});

    expect(fontFamily).toBe(expectedFamily);
  });

  it.each([
    ['device', 'latin', 30],
    ['handwriting', 'ko', 28],
    ['typewriter', 'latin', 28],
    ['typewriter', 'ja', 30],
  ])(
    'gives 20 pt %s in %s a line of %d pt',
    (fontId, script, expectedHeight) => {
      const {lineHeight} = getTextMetrics({fontId, script, textSize: 20});

      expect(lineHeight).toBe(expectedHeight);
    },
  );

  it('rounds the line height to whole pixels', () => {
    const {lineHeight} = getTextMetrics({
      fontId: 'device',
      script: 'latin',
      textSize: 17,
      pixelRatio: 2.625,
    });

    // 68 pixels.
    expect(lineHeight).toBeCloseTo(25.9048, 3);
  });
});
