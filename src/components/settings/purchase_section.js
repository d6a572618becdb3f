export function PurchaseSection() {
  return null;
}
