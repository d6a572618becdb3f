import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, SIZES} from '../../theme/metrics';
import {Icon} from '../controls/icon';
import {useOpenNewNote} from '../hooks/use_open_new_note';

const CIRCLE_SIZE = 34;

export function NewNoteButton({isDisabled}) {
  const colors = useColors();
  const openNewNote = useOpenNewNote();
  const {t} = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('common.newNote')}
      disabled={isDisabled}
      onPress={openNewNote}
      style={({pressed}) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}>
      <View style={[styles.circle, {backgroundColor: colors.accent}]}>
        <Icon icon={Plus} color="onAccent" strokeWidth={2} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
  },
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
});
