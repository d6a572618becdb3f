import {useRef} from 'react';
import {PixelRatio, View} from 'react-native';

import {getCaptureScale} from '../../utils/widget_sizes';
import {NoteCard} from '../note/note_card';

export function WidgetCaptureCard({note, width, height, onRendered}) {
  const viewRef = useRef(null);

  function handleReady({blockRects}) {
    const scale = getCaptureScale({width, height}, PixelRatio.get());
    // The native views of the card's last commit are mounted on the next frame.
    requestAnimationFrame(() => onRendered({viewRef, scale, blockRects}));
  }

  return (
    // JPEG has no alpha, so a pixel that the paper leaves out would be black.
    <View
      ref={viewRef}
      collapsable={false}
      style={{width, height, backgroundColor: note.colorHex}}>
      <NoteCard
        note={note}
        width={width}
        height={height}
        isFullBleed
        onReady={handleReady}
      />
    </View>
  );
}
