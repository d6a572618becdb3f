import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {SIZES, SPACING} from '../../theme/metrics';
import {getNoteHeading} from '../../utils/note_text';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {IconTile} from '../controls/icon_tile';
import {useStore} from '../hooks/use_store';
import {WIDGET_SIZE_NAME_KEYS} from './widget_size_names';
import {WidgetThumbnail} from './widget_thumbnail';

const THUMBNAIL_WIDTH = 84;
const THUMBNAIL_HEIGHT = 64;

const EMPTY_PLACEHOLDER = {icon: StickyNote, labelKey: 'widgets.noNoteChosen'};
const DELETED_PLACEHOLDER = {icon: Trash, labelKey: 'widgets.deletedTitle'};

/** With `isSelectable`, the row is a checkbox for whether the widget is active. */
export const WidgetBindingCell = observer(function WidgetBindingCell({
  binding,
  isSelectable,
  onPress,
}) {
  const {notes, widgets} = useStore();
  const colors = useColors();
  const {t} = useTranslation();
  const {widgetId, noteId, size, width, height} = binding;
  const note = notes.getActiveNote(noteId);
  const isLocked = widgets.isWidgetLocked(widgetId);
  const placeholder = noteId ? DELETED_PLACEHOLDER : EMPTY_PLACEHOLDER;
  const label = note ? getNoteHeading(note) : t(placeholder.labelKey);
  const scale = Math.min(THUMBNAIL_WIDTH / width, THUMBNAIL_HEIGHT / height);

  return (
    <Pressable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelectable ? !isLocked : undefined}
      disabled={!isSelectable && !note}
      onPress={onPress}
      style={({pressed}) => [
        styles.cell,
        pressed && {backgroundColor: colors.pressed},
      ]}>
      <View style={styles.thumbnail}>
        {note ? (
          <WidgetThumbnail
            note={note}
            width={width}
            height={height}
            scale={scale}
          />
        ) : (
          <IconTile icon={placeholder.icon} size={THUMBNAIL_HEIGHT} />
        )}
      </View>
      <View style={styles.labels}>
        <AppText numberOfLines={2}>{label || t('common.untitled')}</AppText>
        <AppText variant="footnote" color="secondary">
          {t(WIDGET_SIZE_NAME_KEYS[size])}
          {isLocked && ` · ${t('common.locked')}`}
        </AppText>
      </View>
      {isLocked && <Icon icon={Lock} color="secondary" />}
      {isSelectable && !isLocked && (
        <Icon icon={CircleCheck} color="accentText" />
      )}
      {!isSelectable && note && (
        <Icon icon={ChevronRight} color="secondary" size={SIZES.smallIcon} />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labels: {flex: 1},
});
