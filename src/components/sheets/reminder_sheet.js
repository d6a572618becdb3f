export function ReminderSheet() {
  return null;
}
