import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput} from 'react-native';

import {useStore} from '../hooks/use_store';

/**
 * Uncontrolled and without `maxLength`, both of which break IME composition.
 * Remount it with a new `key` to show the draft's title again.
 */
export const TitleInput = observer(function TitleInput({appearance, onLayout}) {
  const {editor} = useStore();
  const {t} = useTranslation();
  const [initialProps] = useState(() => ({
    defaultValue: editor.draft.title,
    autoFocus: editor.focusedField === 'title',
  }));

  // A bold placeholder reads as a title. The weight changes on focus, because a
  // change at the first character would interrupt composition.
  const isBold = editor.hasTitle || editor.focusedField === 'title';

  function handleBlur() {
    editor.setFieldFocus('title', false);
    editor.resetTitleInput();
  }

  return (
    <TextInput
      {...initialProps}
      {...appearance.colorProps}
      testID="title-input"
      aria-label={t('editor.title')}
      placeholder={t('editor.titlePlaceholder')}
      selectionHandleColor={appearance.colorProps.cursorColor}
      multiline
      allowFontScaling={false}
      scrollEnabled={false}
      enterKeyHint="next"
      submitBehavior="submit"
      style={[
        styles.input,
        appearance.textStyle,
        isBold && styles.bold,
        {textAlign: appearance.textAlign},
        Platform.OS === 'ios' && {top: -appearance.halfLeading},
      ]}
      onChangeText={editor.setTitle}
      onSubmitEditing={() => editor.bodyInput.getInput().focus()}
      onFocus={() => editor.setFieldFocus('title', true)}
      onBlur={handleBlur}
      onLayout={onLayout}
    />
  );
});

const styles = StyleSheet.create({
  input: {
    padding: 0,
    // Overrides the default top padding of a multiline input on iOS.
    paddingTop: 0,
    includeFontPadding: false,
    verticalAlign: 'top',
  },
  bold: {fontWeight: 'bold'},
});
