import {useNavigation} from '@react-navigation/native';

import {useCloseSheet} from './use_close_sheet';
import {useStore} from './use_store';

/** Wraps a sheet's `onSelect` so that a locked theme or font opens Premium. */
export function useLockableSelection(onSelect) {
  const navigation = useNavigation();
  const {entitlement} = useStore();
  const closeSheet = useCloseSheet();

  return async function selectItem(item) {
    if (!entitlement.isLocked(item)) {
      onSelect(item);
      return;
    }
    await closeSheet();
    navigation.navigate('Premium');
  };
}
