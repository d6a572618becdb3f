import {StyleSheet, View} from 'react-native';

import {SHADOWS} from '../../theme/metrics';
import {NoteCard} from '../note/note_card';

const WIDGET_RADIUS = 22;

/** Shows `note` as a widget of `width` by `height` does, reduced by `scale`. */
export function WidgetThumbnail({note, width, height, scale}) {
  const frameStyle = {
    width: width * scale,
    height: height * scale,
    borderRadius: WIDGET_RADIUS * scale,
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <View style={[styles.widget, {width, height, transform: [{scale}]}]}>
        <NoteCard note={note} width={width} height={height} isFullBleed />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.low,
  },
  widget: {borderRadius: WIDGET_RADIUS, overflow: 'hidden'},
});
