export function createPreviewBilling() {
  return {};
}
