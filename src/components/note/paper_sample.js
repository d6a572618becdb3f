import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';

import {getNoteScript, getTextMetrics} from '../../utils/note_fonts';
import {Paper} from '../paper/paper';
import {getPaperInsets} from '../paper/paper_layout';
import {getPaperTheme} from '../paper/paper_themes';

// Fractions of the paper size. CJK glyphs are about twice as wide as Latin ones.
const LATIN_TEXT_SIZE_RATIO = 0.17;
const CJK_TEXT_SIZE_RATIO = 0.13;

/** A decorative square paper with an optional word or two of `text`. */
export function PaperSample({themeId, size, text = '', attachment}) {
  const {language} = useTranslation().i18n;
  const script = getNoteScript(text, language);
  const textSizeRatio =
    script === 'latin' ? LATIN_TEXT_SIZE_RATIO : CJK_TEXT_SIZE_RATIO;
  const {fontFamily, fontSize, lineHeight} = getTextMetrics({
    fontId: 'handwriting',
    script,
    textSize: size * textSizeRatio,
  });
  const color = getPaperTheme(themeId).textColor;
  const insets = getPaperInsets({themeId, width: size, height: size});

  return (
    <Paper themeId={themeId} attachment={attachment} width={size} height={size}>
      {text !== '' && (
        <View aria-hidden style={[styles.textArea, insets]}>
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            style={[styles.text, {fontFamily, fontSize, lineHeight, color}]}>
            {text}
          </Text>
        </View>
      )}
    </Paper>
  );
}

const styles = StyleSheet.create({
  textArea: {position: 'absolute', justifyContent: 'center'},
  text: {textAlign: 'center'},
});
