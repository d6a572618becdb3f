import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {WriteErrorBanner} from '../../components/controls/write_error_banner';
import {EditorHeaderButtons} from '../../components/editor/editor_header_buttons';
import {EditorToolbar} from '../../components/editor/editor_toolbar';
import {EditorViewport} from '../../components/editor/editor_viewport';
import {KeyboardSpacer} from '../../components/editor/keyboard_spacer';
import {LimitBanner} from '../../components/editor/limit_banner';
import {
  useKeepNoteOpen,
  useLeaveWhenDeleted,
  useSaveBeforeLeaving,
} from '../../components/editor/use_editor_lifecycle';
import {createHeaderOptions} from '../../components/header/header_options';

const HEADER_OPTIONS = createHeaderOptions({right: <EditorHeaderButtons />});

export function EditorScreen({navigation, route}) {
  const {noteId} = route.params;
  useKeepNoteOpen(noteId);
  useSaveBeforeLeaving();
  useLeaveWhenDeleted();

  useLayoutEffect(() => navigation.setOptions(HEADER_OPTIONS), [navigation]);

  return (
    <View style={styles.container}>
      <SafeAreaView edges={['left', 'right']} style={styles.container}>
        <WriteErrorBanner />
        <LimitBanner />
        <EditorViewport key={noteId} />
      </SafeAreaView>
      <KeyboardSpacer />
      <EditorToolbar />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
