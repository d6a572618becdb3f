import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';

import {useColors} from '../../theme/colors';
import {OPACITY, RADIUS, SHADOWS, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {useCloseSheet} from '../hooks/use_close_sheet';

const BACKDROP_OPACITY = 0.35;

/**
 * The frame of every sheet. `children` scroll below the fixed `header`. Without
 * `height` the sheet is as tall as its content.
 */
export function Sheet({
  title,
  header,
  height,
  closeLabel,
  isDimmed = true,
  isDraggable = true,
  children,
}) {
  const colors = useColors();
  const closeSheet = useCloseSheet();
  const isMotionReduced = useReducedMotion();
  const {t} = useTranslation();

  return (
    <ActionSheet
      gestureEnabled={isDraggable}
      headerAlwaysVisible
      disableElevation
      animated={!isMotionReduced}
      defaultOverlayOpacity={isDimmed ? BACKDROP_OPACITY : 1}
      // iOS ignores touches on a view whose opacity is 0.
      overlayColor={isDimmed ? 'black' : 'transparent'}
      backdropProps={{role: 'button', 'aria-label': t('common.close')}}
      containerStyle={{
        ...styles.container,
        height,
        backgroundColor: colors.surface,
      }}
      indicatorStyle={{...styles.indicator, backgroundColor: colors.track}}>
      <View style={styles.column} onAccessibilityEscape={closeSheet}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <Pressable
            role="button"
            onPress={closeSheet}
            style={({pressed}) => [styles.done, pressed && styles.pressed]}>
            <AppText variant="bodyStrong" color="accentText">
              {closeLabel ?? t('common.done')}
            </AppText>
          </Pressable>
        </View>
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOWS.high,
  },
  indicator: {width: 36, height: 5, marginTop: 6, marginBottom: 0},
  column: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
  },
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingLeft: SPACING.lg},
  done: {
    minHeight: SIZES.target,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  pressed: {opacity: OPACITY.pressed},
  header: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
