import Coffee from 'lucide-react-native/icons/coffee';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../src/components/controls/app_text';
import {IconTile} from '../src/components/controls/icon_tile';
import {useColors} from '../src/theme/colors';
import {RADIUS, SPACING} from '../src/theme/metrics';

// The standard mobile banner height. Like a real creative, it does not scale.
const BANNER_HEIGHT = 50;
const LOGO_SIZE = 34;
const TEXT_PROPS = {allowFontScaling: false, numberOfLines: 1};

export function SampleAdBanner() {
  const colors = useColors();
  const bannerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };

  return (
    <View testID="ad-banner" style={[styles.banner, bannerStyle]}>
      <IconTile icon={Coffee} size={LOGO_SIZE} />
      <View style={styles.copy}>
        <AppText variant="label" {...TEXT_PROPS}>
          Slow mornings, fresh coffee
        </AppText>
        <AppText variant="caption" color="secondary" {...TEXT_PROPS}>
          Roasted this week, delivered to your door
        </AppText>
      </View>
      <View style={[styles.tag, {backgroundColor: colors.fill}]}>
        <AppText variant="caption" color="secondary" {...TEXT_PROPS}>
          Ad
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  copy: {flex: 1},
  tag: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: 5},
});
