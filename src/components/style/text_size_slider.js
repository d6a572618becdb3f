import {MAX_TEXT_SIZE, MIN_TEXT_SIZE} from '@paperpin/protocol/note_limits';
import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

export function TextSizeSlider({textSize, onChange}) {
  const colors = useColors();
  const {t} = useTranslation();
  const valueText = t('style.textSizeValue', {textSize});

  return (
    <View style={styles.row}>
      <AppText variant="label" color="secondary">
        {t('style.textSize')}
      </AppText>
      <Slider
        accessibilityLabel={t('style.textSize')}
        accessibilityValue={{text: valueText}}
        minimumValue={MIN_TEXT_SIZE}
        maximumValue={MAX_TEXT_SIZE}
        step={1}
        value={textSize}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <AppText variant="secondary" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  slider: {flex: 1, height: SIZES.target},
  value: {fontVariant: ['tabular-nums']},
});
