import {useTranslation} from 'react-i18next';

import {TextButton} from '../controls/text_button';
import {useTrashActions} from './use_trash_actions';

export function EmptyTrashButton() {
  const {emptyTrash} = useTrashActions();
  const {t} = useTranslation();

  return (
    <TextButton
      label={t('trash.emptyTrashShort')}
      aria-label={t('trash.emptyTrash')}
      color="danger"
      textVariant="body"
      isCompact
      onPress={emptyTrash}
    />
  );
}
