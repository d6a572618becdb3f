import {useCallback, useRef} from 'react';
import {useFocusedInputHandler} from 'react-native-keyboard-controller';
import {scheduleOnRN} from 'react-native-worklets';

import {useStore} from '../hooks/use_store';

/**
 * Keeps the caret inside the ScrollView that gets `scrollViewProps`, also when
 * the keyboard shrinks it. The body input reports no caret rectangle, but the
 * keyboard library measures one in whichever native input has focus.
 */
export function useCaretScroll({lineHeight, topPadding}) {
  const {editor} = useStore();
  const scrollViewRef = useRef(null);
  const layoutRef = useRef({
    scrollY: 0,
    viewportHeight: 0,
    titleHeight: 0,
    // Relative to the focused input; null while a range is selected.
    caretBottom: null,
  });

  const revealCaret = useCallback(
    layoutChanges => {
      const layout = Object.assign(layoutRef.current, layoutChanges);
      if (editor.focusedField === null || layout.caretBottom === null) {
        return;
      }
      const inputTop = editor.focusedField === 'body' ? layout.titleHeight : 0;
      const caretBottom = topPadding + inputTop + layout.caretBottom;
      const minY = caretBottom - layout.viewportHeight;
      const maxY = caretBottom - lineHeight;
      const y = Math.max(0, minY, Math.min(layout.scrollY, maxY));
      if (y !== layout.scrollY) {
        scrollViewRef.current?.scrollTo({y});
      }
    },
    [editor, lineHeight, topPadding],
  );

  useFocusedInputHandler(
    {
      onSelectionChange: ({selection: {start, end}}) => {
        'worklet';
        const caretBottom = start.position === end.position ? end.y : null;
        scheduleOnRN(revealCaret, {caretBottom});
      },
    },
    [revealCaret],
  );

  return {
    handleTitleLayout: ({nativeEvent}) =>
      revealCaret({titleHeight: nativeEvent.layout.height}),
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: ({nativeEvent}) =>
        revealCaret({viewportHeight: nativeEvent.layout.height}),
      onContentSizeChange: () => revealCaret({}),
      onScroll: ({nativeEvent}) => {
        layoutRef.current.scrollY = nativeEvent.contentOffset.y;
      },
    },
  };
}
