import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {useColorScheme} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS} from './colors';

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.accentText,
      background: colors.board,
      card: colors.board,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

const LIGHT_THEME = createNavigationTheme(DefaultTheme, LIGHT_COLORS);
const DARK_THEME = createNavigationTheme(DarkTheme, DARK_COLORS);

export function useNavigationTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
