import {getEnv} from 'mobx-state-tree';

import {useStore} from './use_store';

export function useServices() {
  return getEnv(useStore());
}
