import {useImperativeHandle, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createBoardIndex,
  findTopCard,
  findVisibleCards,
} from '../../utils/board_index';
import {getBoardMetrics, getRevealOffset} from '../../utils/board_metrics';
import {useOpenNote} from '../hooks/use_open_note';
import {BoardCard} from './board_card';
import {useBoardViewport} from './use_board_viewport';
import {useRevealNewNote} from './use_reveal_new_note';

/** `ref` receives `{scrollToOffset(offset)}`. */
export function BoardCanvas({ref, notes}) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const openNote = useOpenNote();
  // The window's size lets the first frame draw cards before onLayout fires.
  const [{width, height}, setSize] = useState(windowSize);
  const boardIndex = useMemo(() => createBoardIndex(notes), [notes]);
  const metrics = useMemo(
    () =>
      getBoardMetrics({
        width,
        height,
        bottomInset: insets.bottom,
        cardsBottom: boardIndex.bottom,
      }),
    [width, height, insets.bottom, boardIndex.bottom],
  );
  const {viewport, mountedRange, handleScroll} = useBoardViewport(metrics);

  function handleLayout({nativeEvent: {layout}}) {
    // A covered screen can report an empty layout.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  function scrollToOffset(offset) {
    viewport.scrollRef.current.scrollTo({
      y: offset,
      animated: !isMotionReduced,
    });
  }

  function revealCard(card) {
    scrollToOffset(getRevealOffset(card, viewport.scrollOffset.get(), metrics));
  }

  // A Board whose cards are all below the viewport would look empty.
  function handleContentSizeChange() {
    const topCard = findTopCard(boardIndex);
    if (topCard.y * metrics.scale > viewport.scrollOffset.get() + height) {
      revealCard(topCard);
    }
  }

  useImperativeHandle(ref, () => ({scrollToOffset}));
  useRevealNewNote(boardIndex, revealCard);

  const contentSize = {
    width: metrics.contentWidth,
    height: metrics.viewportHeight + metrics.maxScrollOffset,
  };
  return (
    <Animated.ScrollView
      ref={viewport.scrollRef}
      testID="board"
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      onContentSizeChange={handleContentSizeChange}
      onScroll={handleScroll}
      style={styles.scrollView}>
      <View collapsable={false} style={[styles.content, contentSize]}>
        {findVisibleCards(boardIndex, mountedRange).map(({note, x, y}) => (
          <BoardCard
            key={note.id}
            note={note}
            x={x}
            y={y}
            scale={metrics.scale}
            viewport={viewport}
            onOpen={openNote}
          />
        ))}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  content: {alignSelf: 'center'},
});
