import {useTranslation} from 'react-i18next';

import {TrashButton} from './trash_button';
import {useTrashActions} from './use_trash_actions';

export function EmptyTrashButton() {
  const {emptyTrash} = useTrashActions();
  const {t} = useTranslation();

  return (
    <TrashButton
      label={t('trash.emptyTrashShort')}
      aria-label={t('trash.emptyTrash')}
      color="danger"
      onPress={emptyTrash}
    />
  );
}
