import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {NOTE_COLORS} from '../../theme/note_colors';
import {ColorSwatch} from './color_swatch';
import {OptionGroup} from './option_group';

export function ColorPicker({selectedColorHex, onSelect}) {
  const {t} = useTranslation();

  return (
    <OptionGroup label={t('style.color')} optionsStyle={styles.swatches}>
      {NOTE_COLORS.map(({colorHex, nameKey}) => (
        <ColorSwatch
          key={colorHex}
          colorHex={colorHex}
          label={t(nameKey)}
          isSelected={colorHex === selectedColorHex.toUpperCase()}
          onPress={() => onSelect(colorHex)}
        />
      ))}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  // The margin fits eight 44 pt targets in a row on a 375 pt screen.
  swatches: {flexWrap: 'wrap', gap: 0, marginHorizontal: -5},
});
