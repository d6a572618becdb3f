import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../controls/empty_state';
import {PaperStack} from '../controls/paper_stack';
import {useAnnouncement} from '../hooks/use_announcement';

// Leaves the title above the keyboard.
const MAX_PAPER_SIZE = 104;
const PROMPT = {
  icon: Search,
  titleKey: 'search.promptTitle',
  messageKey: 'search.promptMessage',
};
const NO_RESULTS = {
  icon: SearchX,
  titleKey: 'search.noResultsTitle',
  messageKey: 'search.noResultsMessage',
};

export function SearchEmptyState({hasQuery}) {
  const {t} = useTranslation();
  const {icon, titleKey, messageKey} = hasQuery ? NO_RESULTS : PROMPT;
  useAnnouncement(hasQuery ? t(titleKey) : null);

  return (
    <EmptyState
      illustration={
        <PaperStack
          themeIds={['newspaper', 'classic', 'hanji']}
          maxSize={MAX_PAPER_SIZE}
          icon={icon}
        />
      }
      title={t(titleKey)}
      message={t(messageKey)}
    />
  );
}
