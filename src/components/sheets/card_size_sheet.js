import {CARD_SIZES} from '@paperpin/protocol/note_fields';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SIZES, SPACING} from '../../theme/metrics';
import {getResizeChanges} from '../../utils/board_geometry';
import {CardSizeOption} from '../board/card_size_option';
import {AppText} from '../controls/app_text';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {Sheet} from './sheet';

const LABEL_KEYS = {
  S: 'board.sizeSmall',
  M: 'board.sizeMedium',
  L: 'board.sizeLarge',
};
// In board units: the three cards side by side, with the padding around them.
const PREVIEW_ROW_WIDTH = 760;

export const CardSizeSheet = observer(function CardSizeSheet({payload}) {
  const {notes} = useStore();
  const {haptics} = useServices();
  const {width} = useWindowDimensions();
  const {t} = useTranslation();
  const note = notes.getNote(payload.noteId);
  const scale = Math.min(width, SIZES.maxContentWidth) / PREVIEW_ROW_WIDTH;

  function selectSize(cardSize) {
    if (cardSize !== note.cardSize) {
      notes.updateNote(note.id, getResizeChanges(note, cardSize));
      haptics.triggerSelection();
    }
  }

  return (
    <Sheet title={t('board.cardSize')}>
      {note ? (
        <View role="radiogroup" style={styles.options}>
          {CARD_SIZES.map(cardSize => (
            <CardSizeOption
              key={cardSize}
              note={note}
              cardSize={cardSize}
              scale={scale}
              label={t(LABEL_KEYS[cardSize])}
              onSelect={selectSize}
            />
          ))}
        </View>
      ) : (
        <AppText color="secondary">{t('common.noteWasDeleted')}</AppText>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  options: {flexDirection: 'row', gap: SPACING.sm},
});
