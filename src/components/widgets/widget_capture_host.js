export function WidgetCaptureHost() {
  return null;
}
