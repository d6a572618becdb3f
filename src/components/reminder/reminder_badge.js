export function ReminderBadge() {
  return null;
}
