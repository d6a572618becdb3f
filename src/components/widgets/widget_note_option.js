import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, SHADOWS, SIZES, SPACING} from '../../theme/metrics';
import {getCardSide} from '../../utils/board_geometry';
import {getNoteHeading} from '../../utils/note_text';
import {ScaledNoteCard} from '../board/scaled_note_card';

export function WidgetNoteOption({note, size, isBusy, isDisabled, onPress}) {
  const colors = useColors();
  const {t} = useTranslation();
  const scale = (size - 2 * SPACING.sm) / getCardSide(note.cardSize);

  return (
    <Pressable
      role="button"
      aria-label={getNoteHeading(note) || t('common.untitled')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.option,
        pressed && styles.pressed,
        isDisabled && !isBusy && styles.disabled,
      ]}>
      <ScaledNoteCard note={note} cardSize={note.cardSize} scale={scale} />
      {isBusy && (
        <View style={[styles.progress, {backgroundColor: colors.surface}]}>
          <ActivityIndicator color={colors.accentText} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {alignItems: 'center', justifyContent: 'center', padding: SPACING.sm},
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
  progress: {
    position: 'absolute',
    padding: SPACING.md,
    borderRadius: SIZES.target,
    boxShadow: SHADOWS.low,
  },
});
