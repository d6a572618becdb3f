export function createWidgetStorage() {
  return {};
}
