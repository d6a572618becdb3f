export function WidgetConfigurationScreen() {
  return null;
}
