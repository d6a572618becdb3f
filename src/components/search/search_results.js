import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {NoteList} from '../cells/note_list';
import {LoadingIndicator} from '../controls/loading_indicator';
import {SearchEmptyState} from './search_empty_state';
import {SearchResultCell} from './search_result_cell';
import {useSearchResults} from './use_search_results';

export const SearchResults = observer(function SearchResults({query}) {
  const {t} = useTranslation();
  const results = useSearchResults(query);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  if (query.trim() === '') {
    return <SearchEmptyState hasQuery={false} />;
  }
  if (results === null) {
    return <LoadingIndicator />;
  }
  if (results.length === 0) {
    return <SearchEmptyState hasQuery />;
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
