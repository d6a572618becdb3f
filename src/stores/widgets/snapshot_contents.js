import {truncateText} from '../../utils/graphemes';
import {getNoteHeading} from '../../utils/note_text';
import {getTextColor} from '../../utils/paper_colors';

const MAX_PICKER_TEXT_LENGTH = 60;

function formatPickerText(text) {
  return truncateText(text.trim(), MAX_PICKER_TEXT_LENGTH).replace(/\s+/g, ' ');
}

export function createPickerRow(note, t) {
  const heading = getNoteHeading(note);
  const bodyText = note.plainText.trim();
  const subtitle = note.title.trim()
    ? bodyText
    : bodyText.slice(heading.length);
  return {
    id: note.id,
    title: formatPickerText(heading) || t('common.untitled'),
    subtitle: formatPickerText(subtitle),
  };
}

export function createManifest({entitlement, widgets}, pickerRows, t) {
  return {
    premium: entitlement.isPremium,
    activeBindingIds: widgets.activeBindingIds,
    chosenNoteIds: widgets.chosenNoteIds,
    notes: pickerRows,
    strings: {
      lockedTitle: t('widgets.lockedTitle'),
      lockedMessage: t('widgets.lockedMessage'),
      deletedTitle: t('widgets.deletedTitle'),
      deletedMessage: t('widgets.deletedMessage'),
      emptyTitle: t('widgets.emptyTitle'),
      emptyMessage: t('widgets.emptyMessage'),
      chooseInAppMessage: t('widgets.chooseInAppMessage'),
      unavailableTitle: t('widgets.unavailableTitle'),
      unavailableMessage: t('widgets.unavailableMessage'),
      checked: t('widgets.checked'),
      unchecked: t('widgets.unchecked'),
      openNote: t('widgets.openNote'),
    },
  };
}

/** Returns the fields of a note file, except `images`. */
export function createNoteFields(note, theme) {
  return {
    id: note.id,
    deleted: false,
    updatedAt: note.updatedAt,
    title: note.title,
    body: note.body,
    textSize: note.textSize,
    textAlign: theme.textAlign,
    paperColor: note.colorHex,
    textColor: getTextColor(theme, note.colorHex),
    appliedToggleNames: note.appliedToggleNames ?? [],
  };
}
