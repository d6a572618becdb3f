export function AddToHomeScreenCell() {
  return null;
}
