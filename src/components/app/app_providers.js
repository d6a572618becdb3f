import {observer} from 'mobx-react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {useColors} from '../../theme/colors';
import {StoreContext} from '../hooks/use_store';
import {WidgetCaptureHost} from '../widgets/widget_capture_host';
import {getAppStore} from './app_store';
import {ErrorBoundary} from './error_boundary';

export const AppProviders = observer(function AppProviders({
  services,
  children,
}) {
  const store = getAppStore(services);
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: colors.board}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        {/* Preloading can flash the keyboard at launch on iOS. */}
        <KeyboardProvider preload={false}>
          <StoreContext value={store}>
            <I18nextProvider i18n={store.settings.i18n}>
              <ErrorBoundary onError={store.suspendApp}>
                <WidgetCaptureHost />
                {store.isReady && children}
              </ErrorBoundary>
            </I18nextProvider>
          </StoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({
  root: {flex: 1},
});
