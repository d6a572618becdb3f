import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../../theme/colors';
import {RADIUS, SHADOWS, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {TextButton} from '../controls/text_button';

export function UndoBar({message, onUndo}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation();

  return (
    <View style={[styles.container, {bottom: insets.bottom + SPACING.lg}]}>
      <Animated.View
        entering={FadeInDown}
        style={[styles.bar, {backgroundColor: colors.inverseSurface}]}>
        <AppText variant="secondary" color="inverseText" style={styles.message}>
          {message}
        </AppText>
        <TextButton
          label={t('common.undo')}
          color="inverseAccent"
          onPress={onUndo}
          style={styles.button}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.high,
  },
  message: {flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm},
  button: {minHeight: SIZES.row, paddingHorizontal: SPACING.lg},
});
