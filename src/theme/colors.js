import {useColorScheme} from 'react-native';

export const LIGHT_COLORS = {
  board: '#F5F2EC',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  fill: '#F2F2F2',
  border: '#E5E7EB',
  track: '#C9CDD3',
  pressed: 'rgba(31, 41, 55, 0.08)',
  outline: 'rgba(31, 41, 55, 0.16)',
  text: '#1F2937',
  secondary: '#5F6875',
  accent: '#FF8800',
  onAccent: '#1F2937',
  accentText: '#AD4F00',
  accentTint: '#FFF0DE',
  danger: '#C62828',
  dangerTint: '#FDECEA',
  inverseSurface: '#1F2937',
  inverseText: '#FFFFFF',
  inverseAccent: '#FF9F33',
  thumb: '#FFFFFF',
};

export const DARK_COLORS = {
  board: '#1D2530',
  surface: '#1F2937',
  raisedSurface: '#465264',
  fill: '#2B3646',
  border: '#374151',
  track: '#4B5563',
  pressed: 'rgba(229, 231, 235, 0.1)',
  outline: 'rgba(229, 231, 235, 0.28)',
  text: '#E5E7EB',
  secondary: '#9CA3AF',
  accent: '#FF8800',
  onAccent: '#1F2937',
  accentText: '#FF9F33',
  accentTint: '#43382E',
  danger: '#FA8585',
  dangerTint: '#3F2A32',
  inverseSurface: '#E5E7EB',
  inverseText: '#1F2937',
  inverseAccent: '#9A4600',
  thumb: '#FFFFFF',
};

export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
