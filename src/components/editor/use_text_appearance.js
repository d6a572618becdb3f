import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, Platform} from 'react-native';

import {useColors} from '../../theme/colors';
import {getNoteScript, getTextMetrics} from '../../utils/note_fonts';
import {
  getPlaceholderColor,
  getTextColor,
  isDarkColor,
  mixColors,
  setColorOpacity,
} from '../../utils/paper_colors';
import {getPaperTheme} from '../paper/paper_themes';

// Ascent plus descent, as a multiple of the font size.
const BUNDLED_FONT_HEIGHT_RATIO = 1.36;
const SYSTEM_FONT_HEIGHT_RATIO = 1.2;
const MID_TONE_MIX_RATIO = 0.45;
const SELECTION_OPACITY = 0.3;

function getInputLayout(note, language) {
  const script = getNoteScript(note.title + note.plainText, language);
  // Text without CJK characters may be about to get those of the app language.
  const isCjkExpected = script === 'latin' && language !== 'en';
  return {
    fontId: note.fontId,
    script: isCjkExpected ? language : script,
    textAlign: getPaperTheme(note.themeId).textAlign,
  };
}

/** Constant while `isFocused`, because a change interrupts IME composition. */
function useInputLayout(note, isFocused) {
  const {language} = useTranslation().i18n;
  const [layout, setLayout] = useState(() => getInputLayout(note, language));
  const currentLayout = isFocused ? layout : getInputLayout(note, language);
  if (!isEqual(currentLayout, layout)) {
    setLayout(currentLayout);
  }
  return currentLayout;
}

/** Returns the metrics and colours that make the inputs look like a card. */
export function useTextAppearance(note, isFocused) {
  const {accent} = useColors();
  const {fontId, script, textAlign} = useInputLayout(note, isFocused);
  const {colorHex, textSize} = note;
  const color = getTextColor(getPaperTheme(note.themeId), colorHex);
  const {fontFamily, fontSize, lineHeight, checkboxSize, checkboxGap} =
    getTextMetrics({fontId, script, textSize, pixelRatio: PixelRatio.get()});
  const fontHeightRatio = fontFamily
    ? BUNDLED_FONT_HEIGHT_RATIO
    : SYSTEM_FONT_HEIGHT_RATIO;

  return {
    textStyle: {color, fontFamily, fontSize, lineHeight},
    textAlign,
    // A card centres text in its line; a native input draws it this much lower.
    halfLeading: (lineHeight - fontSize * fontHeightRatio) / 2,
    checkboxSize,
    checkboxGap,
    // iOS always draws a white check mark.
    checkboxColor: isDarkColor(color)
      ? color
      : mixColors(color, colorHex, MID_TONE_MIX_RATIO),
    colorProps: {
      cursorColor: accent,
      // iOS tints the caret with this colour and adds the transparency itself.
      selectionColor:
        Platform.OS === 'ios'
          ? accent
          : setColorOpacity(accent, SELECTION_OPACITY),
      placeholderTextColor: getPlaceholderColor(color, colorHex),
    },
  };
}
