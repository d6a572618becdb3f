import {useEffect} from 'react';

import {AppProviders} from './components/app/app_providers';
import {getAppStore} from './components/app/app_store';
import {AppNavigator} from './screens/AppNavigator';

export function PaperpinApp({services}) {
  // Android can create a new activity, with its own initial URL, while the
  // store lives on, so this runs per mount.
  useEffect(() => {
    const {openUrl} = getAppStore(services).links;
    services.links.getInitialUrl().then(url => url && openUrl(url));
    return services.links.addUrlListener(openUrl);
  }, [services]);

  return (
    <AppProviders services={services}>
      <AppNavigator />
    </AppProviders>
  );
}
