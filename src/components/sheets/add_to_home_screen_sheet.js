export function AddToHomeScreenSheet() {
  return null;
}
