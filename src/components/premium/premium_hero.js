import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useColors} from '../../theme/colors';
import {SIZES} from '../../theme/metrics';
import {PaperSample} from '../note/paper_sample';

const MAX_PAPER_SIZE = 220;
// Leaves room for the benefits on a short screen.
const PAPER_TO_WINDOW_HEIGHT_RATIO = 0.195;
const FAN_HEIGHT_RATIO = 1.2;

// Back to front. `scale`, `x` and `y` are fractions of the front paper's size.
const SIDE_PAPERS = [
  {themeId: 'saekdong', scale: 0.7, x: -1.06, y: 0.3, rotationDegrees: -14},
  {themeId: 'blueprint', scale: 0.7, x: 1.06, y: 0.3, rotationDegrees: 14},
  {
    themeId: 'spring_couplet',
    scale: 0.8,
    x: -0.53,
    y: 0.14,
    rotationDegrees: -7,
  },
  {themeId: 'cherry_blossom', scale: 0.8, x: 0.53, y: 0.14, rotationDegrees: 7},
];

function getPaperTransform({x, y, rotationDegrees}, paperSize) {
  return [
    {translateX: x * paperSize},
    {translateY: y * paperSize},
    {rotate: `${rotationDegrees}deg`},
  ];
}

export function PremiumHero() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const {t} = useTranslation();
  const paperSize = Math.min(
    MAX_PAPER_SIZE,
    height * PAPER_TO_WINDOW_HEIGHT_RATIO,
  );
  // An iOS modal starts below the status bar.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;
  const fanStyle = {
    height: paperSize * FAN_HEIGHT_RATIO,
    marginTop: topInset + SIZES.row,
  };

  return (
    <View aria-hidden style={styles.hero}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="premiumTint" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#premiumTint)" />
      </Svg>
      <View style={[styles.fan, fanStyle]}>
        {SIDE_PAPERS.map(paper => (
          <View
            key={paper.themeId}
            style={[
              styles.paper,
              {transform: getPaperTransform(paper, paperSize)},
            ]}>
            <PaperSample
              themeId={paper.themeId}
              size={paper.scale * paperSize}
            />
          </View>
        ))}
        <PaperSample
          themeId="chiyogami"
          size={paperSize}
          text={t('premium.heroText')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  fan: {alignItems: 'center'},
  paper: {position: 'absolute'},
});
