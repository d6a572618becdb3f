import {observer} from 'mobx-react';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useStore} from '../hooks/use_store';
import {getPaperInsets, getPaperLayout} from '../paper/paper_layout';
import {PaperPattern} from '../paper/paper_pattern';
import {BodyInput} from './body_input';
import {TitleInput} from './title_input';
import {useCaretScroll} from './use_caret_scroll';
import {useTextAppearance} from './use_text_appearance';

// Room for the rule that the pattern draws above the first line.
const TOP_PADDING = 6;

/** The inputs and the pattern, which scroll together inside the paper. */
export const EditorText = observer(function EditorText({width, height}) {
  const {editor} = useStore();
  const {themeId, colorHex, paperPattern} = editor.note;
  const appearance = useTextAppearance(
    editor.note,
    editor.focusedField !== null,
  );
  const {lineHeight} = appearance.textStyle;
  const {scrollViewProps, handleTitleLayout} = useCaretScroll({
    lineHeight,
    topPadding: TOP_PADDING,
  });
  const [contentHeight, setContentHeight] = useState(0);
  const insets = getPaperInsets({themeId, width, height});

  return (
    <ScrollView
      {...scrollViewProps}
      testID="editor-scroll-view"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="always"
      style={[
        styles.scrollView,
        {top: insets.top - TOP_PADDING, bottom: insets.bottom},
      ]}
      contentContainerStyle={styles.content}>
      <View
        style={[
          styles.textArea,
          {marginLeft: insets.left, marginRight: insets.right},
        ]}
        onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>
        <PaperPattern
          themeId={themeId}
          colorHex={colorHex}
          paperPattern={paperPattern}
          lineHeight={lineHeight}
          width={width - insets.left - insets.right}
          height={contentHeight}
          scale={getPaperLayout({themeId, width, height}).scale}
        />
        <TitleInput
          key={editor.titleRevision}
          appearance={appearance}
          onLayout={handleTitleLayout}
        />
        <BodyInput appearance={appearance} />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: {position: 'absolute', left: 0, right: 0},
  content: {flexGrow: 1, paddingTop: TOP_PADDING},
  textArea: {flexGrow: 1},
});
