import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

export function CellGroup({
  title,
  footer,
  isInSheet = false,
  hasIcons = true,
  children,
}) {
  const colors = useColors();
  const groupStyle = isInSheet
    ? {backgroundColor: colors.fill, borderColor: colors.fill}
    : {backgroundColor: colors.surface, borderColor: colors.border};
  const separatorStyle = [
    styles.separator,
    hasIcons && styles.iconInset,
    {backgroundColor: colors.border},
  ];

  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <AppText
          role="heading"
          variant="label"
          color="secondary"
          style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={[styles.group, groupStyle]}>
        {Children.toArray(children).map((cell, index) => (
          <Fragment key={cell.key}>
            {index > 0 && <View style={separatorStyle} />}
            {cell}
          </Fragment>
        ))}
      </View>
      {Boolean(footer) && (
        <AppText variant="footnote" color="secondary" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  caption: {paddingHorizontal: SPACING.lg},
  group: {borderRadius: RADIUS.control, borderWidth: 1, overflow: 'hidden'},
  separator: {height: 1, marginLeft: SPACING.lg},
  iconInset: {marginLeft: SPACING.lg + SIZES.icon + SPACING.md},
});
