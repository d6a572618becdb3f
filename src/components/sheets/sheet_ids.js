export const SHEET_IDS = {
  addToHomeScreen: 'add-to-home-screen',
  cardSize: 'card-size',
  defaultTheme: 'default-theme',
  language: 'language',
  reminder: 'reminder',
  share: 'share',
  style: 'style',
};
