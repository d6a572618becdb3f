import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {SHADOWS, SIZES} from '../../theme/metrics';
import {Icon} from '../controls/icon';
import {PaperSample} from '../note/paper_sample';

const FRONT_SIZE = 146;
const SIDE_SIZE = 122;
const BADGE_ICON_SIZE = 26;

/**
 * The illustration of an empty state. `themeIds` are the left, front and right
 * papers; `text` and `attachment` belong to the front one.
 */
export function PaperStack({themeIds, text, attachment, icon}) {
  const colors = useColors();
  const [leftThemeId, frontThemeId, rightThemeId] = themeIds;

  return (
    <View style={styles.stack}>
      <View style={styles.left}>
        <PaperSample themeId={leftThemeId} size={SIDE_SIZE} />
      </View>
      <View style={styles.right}>
        <PaperSample themeId={rightThemeId} size={SIDE_SIZE} />
      </View>
      <View style={styles.front}>
        <PaperSample
          themeId={frontThemeId}
          size={FRONT_SIZE}
          text={text}
          attachment={attachment}
        />
      </View>
      {icon && (
        <View style={[styles.badge, {backgroundColor: colors.accent}]}>
          <Icon
            icon={icon}
            color="onAccent"
            size={BADGE_ICON_SIZE}
            strokeWidth={1.8}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {width: 274, height: 172, alignItems: 'center'},
  left: {
    position: 'absolute',
    top: 30,
    left: 0,
    transform: [{rotate: '-12deg'}],
  },
  right: {
    position: 'absolute',
    top: 26,
    right: 0,
    transform: [{rotate: '11deg'}],
  },
  front: {transform: [{rotate: '-2deg'}]},
  badge: {
    position: 'absolute',
    bottom: 0,
    width: SIZES.row,
    height: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.row / 2,
    boxShadow: SHADOWS.low,
  },
});
