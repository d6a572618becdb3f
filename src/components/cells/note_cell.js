import {Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, RADIUS, SPACING} from '../../theme/metrics';
import {NoteThumbnail} from '../note/note_thumbnail';

/**
 * A list row with the paper of `note`. `children` are its labels, `accessory`
 * follows them, and `footer` holds buttons of its own below the row.
 */
export function NoteCell({
  note,
  accessory,
  footer,
  onPress,
  children,
  ...pressableProps
}) {
  const colors = useColors();

  return (
    <View
      style={[
        styles.cell,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      <Pressable
        role={onPress ? 'button' : undefined}
        onPress={onPress}
        style={({pressed}) => [
          styles.row,
          onPress && pressed && styles.pressed,
        ]}
        {...pressableProps}>
        <NoteThumbnail note={note} />
        <View style={styles.labels}>{children}</View>
        {accessory}
      </Pressable>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
  },
  labels: {flex: 1},
  pressed: {opacity: OPACITY.pressed},
});
