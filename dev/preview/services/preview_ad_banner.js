export function PreviewAdBanner() {
  return null;
}
