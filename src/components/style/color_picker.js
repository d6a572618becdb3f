import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {NOTE_COLORS} from '../../theme/note_colors';
import {ColorSwatch} from './color_swatch';
import {OptionGroup} from './option_group';

// Narrower windows do not fit eight 44 pt targets in a row, and show six.
const MIN_EIGHT_COLUMN_WINDOW_WIDTH = 375;

export function ColorPicker({selectedColorHex, onSelect}) {
  const {width} = useWindowDimensions();
  const {t} = useTranslation();
  const swatchWidth =
    width >= MIN_EIGHT_COLUMN_WINDOW_WIDTH ? '12.5%' : '16.6%';

  return (
    <OptionGroup label={t('style.color')} optionsStyle={styles.swatches}>
      {NOTE_COLORS.map(({colorHex, nameKey}) => (
        <ColorSwatch
          key={colorHex}
          colorHex={colorHex}
          label={t(nameKey)}
          width={swatchWidth}
          isSelected={colorHex === selectedColorHex.toUpperCase()}
          onPress={() => onSelect(colorHex)}
        />
      ))}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the outer swatches, not their targets, with the tiles.
  swatches: {flexWrap: 'wrap', gap: 0, marginHorizontal: -5},
});
