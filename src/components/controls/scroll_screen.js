import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SIZES, SPACING} from '../../theme/metrics';

// Leaves room for a field's error and the button below it.
const KEYBOARD_CLEARANCE = 2 * SIZES.row;

/** A padded column that scrolls clear of the home bar and the keyboard. */
export function ScrollScreen({children}) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + SPACING.xl},
      ]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
