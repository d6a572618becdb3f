export const PAPER_THEMES = [
  {
    id: 'classic',
    defaultColor: '#FFE678',
    textColor: '#3A2F12',
    premium: false,
  },
];

export function getPaperTheme(themeId) {
  return PAPER_THEMES.find(theme => theme.id === themeId) ?? PAPER_THEMES[0];
}
