import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {IconTile} from '../controls/icon_tile';

// Draws no paper, because a paper may be what threw.
export function ErrorFallback({onRetry}) {
  const {t} = useTranslation();

  return (
    <EmptyState
      illustration={<IconTile icon={ShieldCheck} size={88} />}
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}>
      <Button icon={RotateCcw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
