import {observer} from 'mobx-react';
import {useState} from 'react';

import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';

/** Has no view of its own, so it takes no space without an ad. */
export const AdSlot = observer(function AdSlot() {
  const {entitlement} = useStore();
  const {AdBanner} = useServices();
  const [hasLoadError, setHasLoadError] = useState(false);

  if (entitlement.isPremium || hasLoadError) {
    return null;
  }
  return <AdBanner onLoadError={() => setHasLoadError(true)} />;
});
