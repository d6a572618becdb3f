import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {PaperStack} from '../board/paper_stack';
import {NoteList} from '../cells/note_list';
import {EmptyState} from '../controls/empty_state';
import {LoadingIndicator} from '../controls/loading_indicator';
import {SearchResultCell} from './search_result_cell';
import {useSearchResults} from './use_search_results';

const THEME_IDS = ['newspaper', 'classic', 'hanji'];
// Leaves the title above the keyboard on a small phone.
const PAPER_SIZE = 104;

export const SearchResults = observer(function SearchResults({query}) {
  const {t} = useTranslation();
  const results = useSearchResults(query);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  if (query.trim() === '') {
    return (
      <EmptyState
        illustration={
          <PaperStack themeIds={THEME_IDS} size={PAPER_SIZE} icon={Search} />
        }
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    );
  }
  if (results === null) {
    return <LoadingIndicator />;
  }
  if (results.length === 0) {
    return (
      <EmptyState
        illustration={
          <PaperStack themeIds={THEME_IDS} size={PAPER_SIZE} icon={SearchX} />
        }
        title={t('search.noResultsTitle')}
        message={t('search.noResultsMessage')}
      />
    );
  }
  return (
    <NoteList
      ref={listRef}
      notes={results}
      caption={t('search.resultCount', {count: results.length})}
      renderItem={({item}) => <SearchResultCell note={item} query={query} />}
    />
  );
});
