import {act, fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

/** Reports a layout for every card block; `lineCounts` defaults to 1 each. */
export function measureCardBlocks(lineCounts = []) {
  const blocks = screen.getAllByTestId('card-block', {
    includeHiddenElements: true,
  });
  const heights = blocks.map((block, index) => {
    const {minHeight} = StyleSheet.flatten(block.props.style);
    return minHeight * (lineCounts[index] ?? 1);
  });
  blocks.forEach((block, index) =>
    fireEvent(block, 'layout', {
      nativeEvent: {layout: {height: heights[index]}},
    }),
  );
}

export function loadCardImages() {
  const images = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onLoad,
  );
  act(() => images.forEach(image => image.props.onLoad()));
}

/** Sends the native events after which every mounted card calls `onReady`. */
export function completeCardLayout(lineCounts) {
  measureCardBlocks(lineCounts);
  loadCardImages();
}
