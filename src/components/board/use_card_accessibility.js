import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {clampCardPosition} from '../../utils/board_drag';
import {getNearestCellIndex, GRID_PITCH} from '../../utils/board_geometry';
import {formatCardLabel} from '../../utils/card_label';

/** Returns the props that let a screen reader read, move and resize `card`. */
export function useCardAccessibility({card, onOpen, onMove, onResize}) {
  const {t} = useTranslation();

  function moveCard(columnOffset, rowOffset) {
    const target = {
      x: card.x + columnOffset * GRID_PITCH,
      y: card.y + rowOffset * GRID_PITCH,
      side: card.side,
    };
    const position = clampCardPosition(target, Infinity);
    onMove(position);
    AccessibilityInfo.announceForAccessibility(
      t('board.position', {
        row: getNearestCellIndex(position.y) + 1,
        column: getNearestCellIndex(position.x) + 1,
      }),
    );
  }

  const actionHandlers = {
    activate: onOpen,
    resize: onResize,
    moveUp: () => moveCard(0, -1),
    moveDown: () => moveCard(0, 1),
    moveLeft: () => moveCard(-1, 0),
    moveRight: () => moveCard(1, 0),
  };

  return {
    accessible: true,
    role: 'button',
    'aria-label': formatCardLabel(card.note, t),
    accessibilityActions: [
      {name: 'activate', label: t('board.open')},
      {name: 'resize', label: t('board.resize')},
      {name: 'moveUp', label: t('board.moveUp')},
      {name: 'moveDown', label: t('board.moveDown')},
      {name: 'moveLeft', label: t('board.moveLeft')},
      {name: 'moveRight', label: t('board.moveRight')},
    ],
    onAccessibilityAction: event =>
      actionHandlers[event.nativeEvent.actionName](),
    // Otherwise VoiceOver taps the card's centre, which another card may cover.
    onAccessibilityTap: onOpen,
  };
}
