import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';

import {BackButton} from '../components/header/back_button';
import {CloseButton} from '../components/header/close_button';
import {createHeaderOptions} from '../components/header/header_options';
import {useUndoBar} from '../components/hooks/use_undo_bar';
import {DeleteAccountScreen} from './account/DeleteAccount';
import {ResetPasswordScreen} from './account/ResetPassword';
import {SignInScreen} from './account/SignIn';
import {SignUpScreen} from './account/SignUp';
import {BoardScreen} from './board/Board';
import {EditorScreen} from './editor/Editor';
import {PremiumScreen} from './premium/Premium';
import {SearchScreen} from './search/Search';
import {LicensesScreen} from './settings/Licenses';
import {SettingsScreen} from './settings/Settings';
import {TrashScreen} from './trash/Trash';
import {WidgetsScreen} from './widgets/Widgets';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  title: '',
  headerBackVisible: false,
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: {fontSize: 17, fontWeight: '600'},
};

const MODAL_OPTIONS = {
  presentation: 'modal',
  headerTransparent: true,
  ...createHeaderOptions({left: <></>, right: <CloseButton />}),
};

export function AppStack() {
  const {hideUndoBar} = useUndoBar();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const {t} = useTranslation();

  return (
    <Stack.Navigator screenOptions={{...SCREEN_OPTIONS, animation}}>
      <Stack.Screen
        name="Board"
        component={BoardScreen}
        listeners={{blur: hideUndoBar}}
      />
      <Stack.Group
        screenOptions={createHeaderOptions({
          left: <BackButton label={t('common.board')} />,
        })}>
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{title: t('search.title')}}
        />
        <Stack.Screen
          name="Trash"
          component={TrashScreen}
          options={{title: t('trash.title')}}
        />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{title: t('settings.title')}}
        />
      </Stack.Group>
      <Stack.Group screenOptions={createHeaderOptions({left: <BackButton />})}>
        <Stack.Screen
          name="Widgets"
          component={WidgetsScreen}
          options={{title: t('widgets.title')}}
        />
        <Stack.Screen
          name="Licenses"
          component={LicensesScreen}
          options={{title: t('settings.licenses')}}
        />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="Premium" component={PremiumScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
