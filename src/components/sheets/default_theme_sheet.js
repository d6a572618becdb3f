export function DefaultThemeSheet() {
  return null;
}
