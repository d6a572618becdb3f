import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';

import {getNoteScript, getTextMetrics} from '../../utils/note_fonts';
import {Paper} from '../paper/paper';
import {getPaperInsets, getPaperLayout} from '../paper/paper_layout';
import {PaperPattern} from '../paper/paper_pattern';
import {getPaperTheme} from '../paper/paper_themes';
import {DeferredPicture} from './deferred_picture';

// Fractions of the paper size. Han and kana glyphs are the widest.
const NARROW_TEXT_SIZE_RATIO = 0.155;
const WIDE_TEXT_SIZE_RATIO = 0.13;
const RULE_PITCH_RATIO = 0.14;
const NARROW_SCRIPTS = ['latin', 'ko'];

/** A decorative square paper with an optional word or two of `text`. */
export function PaperSample({themeId, size, text = '', attachment}) {
  const {language} = useTranslation().i18n;
  const script = getNoteScript(text, language);
  const textSizeRatio = NARROW_SCRIPTS.includes(script)
    ? NARROW_TEXT_SIZE_RATIO
    : WIDE_TEXT_SIZE_RATIO;
  const {fontFamily, fontSize, lineHeight} = getTextMetrics({
    fontId: 'handwriting',
    script,
    textSize: size * textSizeRatio,
  });
  const {
    textColor: color,
    defaultColor,
    defaultPattern,
  } = getPaperTheme(themeId);
  const paperProps = {themeId, width: size, height: size};
  const insets = getPaperInsets(paperProps);

  return (
    <DeferredPicture size={size}>
      <Paper {...paperProps} attachment={attachment}>
        <View style={[styles.textArea, insets]}>
          <PaperPattern
            themeId={themeId}
            colorHex={defaultColor}
            paperPattern={defaultPattern}
            lineHeight={size * RULE_PITCH_RATIO}
            width={size - insets.left - insets.right}
            height={size - insets.top - insets.bottom}
            scale={getPaperLayout(paperProps).scale}
          />
          {text !== '' && (
            <Text
              allowFontScaling={false}
              numberOfLines={2}
              style={[styles.text, {fontFamily, fontSize, lineHeight, color}]}>
              {text}
            </Text>
          )}
        </View>
      </Paper>
    </DeferredPicture>
  );
}

const styles = StyleSheet.create({
  textArea: {position: 'absolute', justifyContent: 'center'},
  text: {textAlign: 'center'},
});
