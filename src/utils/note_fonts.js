import {getNoteFont} from '../theme/fonts';

const HANGUL_PATTERN = /[\u1100-\u11FF\u3131-\u318E\uAC00-\uD7A3]/;
// Omits U+30FB and U+30FC, the middle dot and dash that Chinese text borrows.
const KANA_PATTERN = /[\u3041-\u3096\u30A1-\u30FA\uFF66-\uFF9D]/;
// The last range holds the high surrogates of the supplementary ideographs.
const HAN_PATTERN = /[\u3400-\u4DBF\u4E00-\u9FFF\uF900-\uFAFF\uD840-\uD888]/;
const HAN_LANGUAGES = ['ja', 'zh-Hans', 'zh-Hant'];

const BUNDLED_LINE_HEIGHT_RATIO = 1.4;
const SYSTEM_LINE_HEIGHT_RATIO = 1.5;
const CHECKBOX_SIZE_RATIO = 0.82;
const CHECKBOX_GAP_RATIO = 0.42;

/** Returns 'latin', 'ko', 'ja', 'zh-Hans' or 'zh-Hant'. */
export function getNoteScript(text, language) {
  if (HANGUL_PATTERN.test(text)) {
    return 'ko';
  }
  if (KANA_PATTERN.test(text)) {
    return 'ja';
  }
  if (HAN_PATTERN.test(text)) {
    return HAN_LANGUAGES.includes(language) ? language : 'zh-Hans';
  }
  return 'latin';
}

/**
 * Returns the metrics, in points, that text and rules share. `lineHeight` is a
 * whole number of pixels at `pixelRatio`: Android rounds every line to pixels,
 * so text would otherwise drift off the rules.
 */
export function getTextMetrics({fontId, script, textSize, pixelRatio = 1}) {
  const {families} = getNoteFont(fontId);
  const lineHeightRatio = families[script]
    ? BUNDLED_LINE_HEIGHT_RATIO
    : SYSTEM_LINE_HEIGHT_RATIO;
  const lineHeight = Math.round(textSize * lineHeightRatio);
  return {
    fontFamily: families[script] ?? families.latin,
    fontSize: textSize,
    lineHeight: Math.round(lineHeight * pixelRatio) / pixelRatio,
    checkboxSize: Math.round(textSize * CHECKBOX_SIZE_RATIO),
    checkboxGap: Math.round(textSize * CHECKBOX_GAP_RATIO),
  };
}
