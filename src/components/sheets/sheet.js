import {useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';

import {useColors} from '../../theme/colors';
import {RADIUS, SHADOWS, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {TextButton} from '../controls/text_button';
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
  // The library positions a sheet only when the sheet's own size changes, so a
  // rotation would leave it off screen. A resized backdrop changes it by 1 pt.
  const [marginBottom, toggleMargin] = useReducer(margin => 1 - margin, 0);

  return (
    <ActionSheet
      gestureEnabled={isDraggable}
      headerAlwaysVisible
      disableElevation
      animated={!isMotionReduced}
      defaultOverlayOpacity={isDimmed ? BACKDROP_OPACITY : 1}
      // iOS ignores touches on a view whose opacity is 0.
      overlayColor={isDimmed ? 'black' : 'transparent'}
      backdropProps={{
        role: 'button',
        'aria-label': t('common.close'),
        onLayout: () => toggleMargin(),
      }}
      containerStyle={{
        ...styles.container,
        backgroundColor: colors.surface,
      }}
      indicatorStyle={{
        ...styles.indicator,
        marginBottom,
        backgroundColor: colors.track,
      }}>
      <View
        style={[styles.column, {height}]}
        onAccessibilityEscape={closeSheet}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="heading"
            isCompact
            style={styles.title}>
            {title}
          </AppText>
          <TextButton
            label={closeLabel ?? t('common.done')}
            textVariant="bodyStrong"
            isCompact
            onPress={closeSheet}
            style={styles.done}
          />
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
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOWS.high,
  },
  indicator: {width: 36, height: 5, marginTop: 6},
  column: {flexShrink: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingLeft: SPACING.lg},
  done: {paddingHorizontal: SPACING.lg},
  header: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
