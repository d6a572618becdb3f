import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {PaperStack} from '../controls/paper_stack';

const CONTENT_BY_LOAD_ERROR = {
  read: {
    icon: TriangleAlert,
    titleKey: 'board.readFailedTitle',
    messageKey: 'board.readFailedMessage',
  },
  newerFormat: {
    icon: ArrowDownToLine,
    titleKey: 'board.newerFormatTitle',
    messageKey: 'board.newerFormatMessage',
  },
};

export function BoardLoadError({loadError, onRetry}) {
  const {t} = useTranslation();
  const {icon, titleKey, messageKey} = CONTENT_BY_LOAD_ERROR[loadError];

  return (
    <EmptyState
      illustration={
        <PaperStack themeIds={['notebook', 'classic', 'kraft']} icon={icon} />
      }
      title={t(titleKey)}
      message={t(messageKey)}>
      {loadError === 'read' && (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
