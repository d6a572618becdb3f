import {useTranslation} from 'react-i18next';

import {useServices} from './use_services';
import {useStore} from './use_store';

/** Returns a function that changes settings and reports a failed write. */
export function useUpdateSettings() {
  const {settings} = useStore();
  const {toast} = useServices();
  const {t} = useTranslation();

  return async function updateSettings(changes) {
    const isStored = await settings.updateSettings(changes);
    if (!isStored) {
      toast.showToast(t('common.writeFailed'));
    }
  };
}
