import {Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, RADIUS, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {ScaledNoteCard} from './scaled_note_card';

export function CardSizeOption({note, cardSize, scale, label, onSelect}) {
  const colors = useColors();
  const isSelected = note.cardSize === cardSize;
  const tileColors = isSelected
    ? {backgroundColor: colors.accentTint, borderColor: colors.accent}
    : {backgroundColor: colors.fill, borderColor: colors.fill};

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(cardSize)}
      style={({pressed}) => [
        styles.tile,
        tileColors,
        pressed && styles.pressed,
      ]}>
      <View aria-hidden style={styles.preview}>
        <ScaledNoteCard note={note} cardSize={cardSize} scale={scale} />
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'accentText' : 'secondary'}
        isCompact>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  preview: {flexGrow: 1, justifyContent: 'center', pointerEvents: 'none'},
  pressed: {opacity: OPACITY.pressed},
});
