import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {SIZES, SPACING} from '../../theme/metrics';
import {getCardSide} from '../../utils/board_geometry';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {ReminderBadge} from '../reminder/reminder_badge';
import {SHEET_IDS} from '../sheets/sheet_ids';
import {createCardGesture} from './card_gesture';
import {ScaledNoteCard} from './scaled_note_card';
import {StarBadge} from './star_badge';
import {useCardAccessibility} from './use_card_accessibility';
import {useCardDrag} from './use_card_drag';
import {useCardMotion} from './use_card_motion';

export const BoardCard = memo(function BoardCard({
  note,
  x,
  y,
  scale,
  viewport,
  onOpen,
}) {
  const {notes} = useStore();
  const {haptics} = useServices();
  const card = {note, x, y, side: getCardSide(note.cardSize)};

  function openNote() {
    onOpen(note.id);
  }

  function openSizeSheet() {
    SheetManager.show(SHEET_IDS.cardSize, {payload: {noteId: note.id}});
  }

  function savePosition(position) {
    notes.updateNote(note.id, position);
    haptics.triggerSelection();
  }

  const motion = useCardMotion(card, scale);
  const drag = useCardDrag({
    card,
    motion,
    viewport,
    onDrop: savePosition,
    onLongPress: openSizeSheet,
  });
  const gesture = createCardGesture({
    motion,
    drag,
    viewport,
    onTap: openNote,
    onHold: haptics.triggerImpact,
  });
  const accessibilityProps = useCardAccessibility({
    card,
    onOpen: openNote,
    onMove: savePosition,
    onResize: openSizeSheet,
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID="board-card"
        style={[styles.card, motion.animatedStyle]}
        {...accessibilityProps}>
        <ScaledNoteCard note={note} cardSize={note.cardSize} scale={scale} />
        {note.starred && <StarBadge />}
        {Boolean(note.reminderId) && (
          <View style={styles.reminder}>
            <ReminderBadge reminderId={note.reminderId} />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: {position: 'absolute', top: 0, left: 0},
  reminder: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.xs - SIZES.badge / 2,
  },
});
