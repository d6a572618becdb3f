import {StyleSheet} from 'react-native';

export const MAX_FONT_SCALE = 2;
// For text in a bar or tile whose height is fixed.
export const MAX_COMPACT_FONT_SCALE = 1.3;
// As in the system's text styles, titles grow less than body text does.
export const MAX_SCALED_FONT_SIZE = 38;

export const TEXT_STYLES = StyleSheet.create({
  largeTitle: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '600'},
  body: {fontSize: 17, lineHeight: 23},
  bodyStrong: {fontSize: 17, lineHeight: 23, fontWeight: '600'},
  secondary: {fontSize: 15, lineHeight: 21},
  secondaryStrong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  footnote: {fontSize: 13, lineHeight: 18},
  caption: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
});
