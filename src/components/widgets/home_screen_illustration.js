import {StyleSheet, useColorScheme, View} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {WidgetThumbnail} from './widget_thumbnail';

const WALLPAPER_COLORS = {light: '#3A6D8E', dark: '#2F3350'};
const ICON_SIZE = 50;
const ICON_GAP = 14;
const CONTENT_WIDTH = 4 * ICON_SIZE + 3 * ICON_GAP;
const CONTENT_HEIGHT = 2 * ICON_SIZE + ICON_GAP;
const ICON_COLORS = ['#FFFFFF47', '#FFFFFF29', '#FFFFFF2E', '#FFFFFF3D'];

/** Two rows of a home screen, with `note` as a widget between the icons. */
export function HomeScreenIllustration({note, width, height}) {
  const isDark = useColorScheme() === 'dark';
  const backgroundColor = WALLPAPER_COLORS[isDark ? 'dark' : 'light'];
  const scale = Math.min(CONTENT_WIDTH / width, CONTENT_HEIGHT / height);
  const icons = (
    <View style={styles.icons}>
      {ICON_COLORS.map(color => (
        <View key={color} style={[styles.icon, {backgroundColor: color}]} />
      ))}
    </View>
  );

  return (
    <View style={[styles.wallpaper, {backgroundColor}]}>
      {icons}
      <WidgetThumbnail
        note={note}
        width={width}
        height={height}
        scale={scale}
      />
      {icons}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: ICON_GAP,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  icons: {
    width: CONTENT_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: ICON_GAP,
  },
  icon: {width: ICON_SIZE, height: ICON_SIZE, borderRadius: RADIUS.control},
});
