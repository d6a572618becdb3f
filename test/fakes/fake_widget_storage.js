export function createFakeWidgetStorage() {
  return {runBackgroundTask: task => task()};
}
