import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../theme/metrics';
import {searchNotes} from '../../utils/note_search';
import {SearchField} from '../controls/search_field';
import {SearchEmptyState} from '../search/search_empty_state';
import {WidgetNoteOption} from './widget_note_option';

const MAX_COLUMN_WIDTH = 220;

/** A searchable grid of cards. It takes no taps while `busyNoteId` is set. */
export function WidgetNotePicker({notes, busyNoteId, onSelect}) {
  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - 2 * SPACING.sm;
  const columnCount = Math.ceil(gridWidth / MAX_COLUMN_WIDTH);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery).trim();
  const matchingNotes = useMemo(
    () => (query ? searchNotes(notes, query) : notes),
    [notes, query],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField onChangeText={setTypedQuery} />
      </View>
      {matchingNotes.length === 0 ? (
        <SearchEmptyState hasQuery />
      ) : (
        <FlashList
          data={matchingNotes}
          keyExtractor={note => note.id}
          numColumns={columnCount}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={{
            padding: SPACING.sm,
            paddingBottom: insets.bottom + SPACING.sm,
          }}
          renderItem={({item: note}) => (
            <WidgetNoteOption
              note={note}
              size={gridWidth / columnCount}
              isBusy={note.id === busyNoteId}
              isDisabled={busyNoteId !== null}
              onPress={() => onSelect(note.id)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
