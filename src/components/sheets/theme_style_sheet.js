export function ThemeStyleSheet() {
  return null;
}
