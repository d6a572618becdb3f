export function createPreviewReminderScheduler() {
  return {};
}
