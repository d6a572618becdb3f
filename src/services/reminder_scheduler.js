export function createReminderScheduler() {
  return {};
}
