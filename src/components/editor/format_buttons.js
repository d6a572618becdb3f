import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Underline from 'lucide-react-native/icons/underline';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/use_store';

// Each id is a key of the input's onChangeState event.
const FORMATS = [
  {
    id: 'bold',
    icon: Bold,
    labelKey: 'editor.bold',
    toggleFormat: input => input.toggleBold(),
  },
  {
    id: 'italic',
    icon: Italic,
    labelKey: 'editor.italic',
    toggleFormat: input => input.toggleItalic(),
  },
  {
    id: 'underline',
    icon: Underline,
    labelKey: 'editor.underline',
    toggleFormat: input => input.toggleUnderline(),
  },
  {
    id: 'strikeThrough',
    icon: Strikethrough,
    labelKey: 'editor.strikethrough',
    toggleFormat: input => input.toggleStrikeThrough(),
  },
  {
    id: 'checkboxList',
    icon: ListChecks,
    labelKey: 'editor.checklist',
    toggleFormat: input => input.toggleCheckboxList(false),
  },
];

export const FormatButtons = observer(function FormatButtons() {
  const {editor} = useStore();
  const {t} = useTranslation();
  const isDisabled =
    editor.bodyInput === null || editor.focusedField === 'title';

  function handlePress({toggleFormat}) {
    const input = editor.bodyInput.getInput();
    // On Android, focus() collapses the selection of a focused input.
    if (editor.focusedField !== 'body') {
      input.focus();
    }
    toggleFormat(input);
  }

  return FORMATS.map(format => {
    const isActive =
      editor.focusedField === 'body' &&
      Boolean(editor.formatState?.[format.id].isActive);
    return (
      <IconButton
        key={format.id}
        role="switch"
        aria-checked={isActive}
        icon={format.icon}
        label={t(format.labelKey)}
        isHighlighted={isActive}
        isDisabled={isDisabled}
        onPress={() => handlePress(format)}
      />
    );
  });
});
