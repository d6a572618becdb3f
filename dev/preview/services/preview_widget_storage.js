export function createPreviewWidgetStorage() {
  return {runBackgroundTask: task => task()};
}
