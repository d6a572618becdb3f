import {FlashList} from '@shopify/flash-list';
import {Keyboard, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

// FlashList would otherwise scroll past rows that are inserted at the top.
const UNANCHORED_POSITION = {disabled: true};

function getNoteId(note) {
  return note.id;
}

/** A full-screen list of NoteCell rows below `caption`. */
export function NoteList({notes, caption, ...listProps}) {
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const sideMargin = Math.max(0, (width - SIZES.maxContentWidth) / 2);

  return (
    <FlashList
      data={notes}
      keyExtractor={getNoteId}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <AppText
          aria-live="polite"
          variant="label"
          color="secondary"
          style={styles.caption}>
          {caption}
        </AppText>
      }
      contentContainerStyle={{
        paddingHorizontal: sideMargin + SPACING.lg,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  caption: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
});
