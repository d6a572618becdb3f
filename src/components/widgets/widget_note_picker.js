import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../theme/metrics';
import {searchNotes} from '../../utils/note_search';
import {AppText} from '../controls/app_text';
import {SearchField} from '../controls/search_field';
import {WidgetNoteOption} from './widget_note_option';

const MAX_COLUMN_WIDTH = 220;

/** A searchable grid of cards. It takes no taps while `busyNoteId` is set. */
export function WidgetNotePicker({notes, busyNoteId, onSelect}) {
  const {t} = useTranslation();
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
        ListEmptyComponent={
          <AppText
            color="secondary"
            aria-live="polite"
            style={styles.noMatches}>
            {t('search.noResultsTitle')}
          </AppText>
        }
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
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  noMatches: {padding: SPACING.xl, textAlign: 'center'},
});
