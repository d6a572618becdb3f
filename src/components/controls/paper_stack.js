import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {PaperSample} from '../note/paper_sample';
import {Icon} from './icon';

const DEFAULT_MAX_SIZE = 146;
// Leaves room for the message and its button on a short screen.
const SIZE_TO_WINDOW_HEIGHT_RATIO = 0.19;
// Multiples of the front paper's size.
const STACK_WIDTH_RATIO = 1.86;
const STACK_HEIGHT_RATIO = 1.12;
const SIDE_PAPER_RATIO = 0.83;
const ICON_RATIO = 0.38;

/**
 * The illustration of an empty state. `themeIds` are the left, front and right
 * papers. The front paper shows `text` or `icon`.
 */
export function PaperStack({themeIds, maxSize = DEFAULT_MAX_SIZE, text, icon}) {
  const {height} = useWindowDimensions();
  const size = Math.min(maxSize, height * SIZE_TO_WINDOW_HEIGHT_RATIO);
  const [leftThemeId, frontThemeId, rightThemeId] = themeIds;
  const stackSize = {
    width: size * STACK_WIDTH_RATIO,
    height: size * STACK_HEIGHT_RATIO,
  };

  return (
    <View style={[styles.stack, stackSize]}>
      <View style={styles.left}>
        <PaperSample themeId={leftThemeId} size={size * SIDE_PAPER_RATIO} />
      </View>
      <View style={styles.right}>
        <PaperSample themeId={rightThemeId} size={size * SIDE_PAPER_RATIO} />
      </View>
      <View style={styles.front}>
        <PaperSample
          themeId={frontThemeId}
          size={size}
          text={text}
          attachment="pin"
        />
        {icon && (
          <View style={styles.icon}>
            <Icon
              icon={icon}
              color="onAccent"
              size={size * ICON_RATIO}
              strokeWidth={1.2}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {alignItems: 'center'},
  left: {
    position: 'absolute',
    top: '18%',
    left: 0,
    transform: [{rotate: '-12deg'}],
  },
  right: {
    position: 'absolute',
    top: '16%',
    right: 0,
    transform: [{rotate: '11deg'}],
  },
  front: {transform: [{rotate: '-2deg'}]},
  icon: {
    position: 'absolute',
    inset: 0,
    paddingTop: '8%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
