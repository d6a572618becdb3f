import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {getNoteHeading} from '../../utils/note_text';
import {getRemainingTrashDays, getTrashStartTime} from '../../utils/trash';
import {NoteCell} from '../cells/note_cell';
import {AppText} from '../controls/app_text';
import {TextButton} from '../controls/text_button';
import {useTrashActions} from './use_trash_actions';

const EXPIRY_WARNING_DAYS = 3;

export const TrashCell = memo(function TrashCell({note, now}) {
  const colors = useColors();
  const {restoreNote, purgeNote} = useTrashActions();
  const {t} = useTranslation();
  const heading = getNoteHeading(note) || t('common.untitled');
  const remainingDays = getRemainingTrashDays(getTrashStartTime(note), now);

  const footer = (
    <View style={[styles.footer, {borderColor: colors.border}]}>
      <TextButton
        icon={Undo2}
        label={t('trash.restore')}
        color="text"
        isCompact
        accessibilityHint={heading}
        onPress={() => restoreNote(note.id)}
        style={styles.button}
      />
      <View style={[styles.separator, {backgroundColor: colors.border}]} />
      <TextButton
        icon={Trash}
        label={t('trash.deleteForever')}
        color="danger"
        isCompact
        accessibilityHint={heading}
        onPress={() => purgeNote(note.id)}
        style={styles.button}
      />
    </View>
  );

  return (
    <NoteCell note={note} footer={footer}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {heading}
      </AppText>
      <AppText
        variant="secondary"
        color={remainingDays <= EXPIRY_WARNING_DAYS ? 'danger' : 'secondary'}>
        {t('trash.daysLeft', {count: remainingDays})}
      </AppText>
    </NoteCell>
  );
});

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', borderTopWidth: 1},
  button: {flexGrow: 1, flexShrink: 1},
  separator: {width: 1},
});
