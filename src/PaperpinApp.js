import {NavigationContainer} from '@react-navigation/native';
import {useState} from 'react';
import {SheetProvider} from 'react-native-actions-sheet';

import {AppProviders} from './components/app/app_providers';
import {LinkHandler} from './components/app/link_handler';
import {UndoBarProvider} from './components/app/undo_bar_provider';
import './components/sheets/sheets';
import {AppStack} from './screens/AppStack';
import {useNavigationTheme} from './theme/navigation_theme';

export function PaperpinApp({services}) {
  const navigationTheme = useNavigationTheme();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  return (
    <AppProviders services={services}>
      <NavigationContainer
        theme={navigationTheme}
        onReady={() => setIsNavigationReady(true)}>
        <UndoBarProvider>
          <SheetProvider>
            <AppStack />
            {isNavigationReady && <LinkHandler />}
          </SheetProvider>
        </UndoBarProvider>
      </NavigationContainer>
    </AppProviders>
  );
}
