import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {useStore} from '../hooks/use_store';
import {EditorPaper} from './editor_paper';

// Keeps lines readable on a tablet.
const MAX_PAPER_WIDTH = 680;

/** Fits the paper to the space between the header and the toolbar. */
export const EditorViewport = observer(function EditorViewport() {
  const {note} = useStore().editor;
  const [layout, setLayout] = useState(null);

  return (
    <View
      testID="editor-viewport"
      style={styles.viewport}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      {layout && note && (
        <EditorPaper
          themeId={note.themeId}
          colorHex={note.colorHex}
          attachment={note.attachment}
          width={Math.min(layout.width, MAX_PAPER_WIDTH)}
          height={layout.height}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: {flex: 1, alignItems: 'center', margin: SPACING.lg},
});
