import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText} from '../controls/app_text';

// Below this width the five header buttons leave about 68 points for the name.
const MIN_FULL_SIZE_WINDOW_WIDTH = 360;

export function BoardTitle() {
  const {width} = useWindowDimensions();
  const {t} = useTranslation();
  const isCompact = width < MIN_FULL_SIZE_WINDOW_WIDTH;

  return (
    <AppText
      role="heading"
      variant="title"
      allowFontScaling={false}
      style={[styles.title, isCompact && styles.compactTitle]}>
      {t('board.appName')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {letterSpacing: -0.6},
  compactTitle: {fontSize: 16},
});
