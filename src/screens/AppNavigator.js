import {NavigationContainer} from '@react-navigation/native';
import {useState} from 'react';
import {SheetProvider} from 'react-native-actions-sheet';

import {LinkHandler} from '../components/app/link_handler';
import {UndoBarProvider} from '../components/app/undo_bar_provider';
import '../components/sheets/sheets';
import {useNavigationTheme} from '../theme/navigation_theme';
import {AppStack} from './AppStack';

export function AppNavigator() {
  const navigationTheme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsReady(true)}>
      <UndoBarProvider>
        <SheetProvider>
          <AppStack />
          {isReady && <LinkHandler />}
        </SheetProvider>
      </UndoBarProvider>
    </NavigationContainer>
  );
}
