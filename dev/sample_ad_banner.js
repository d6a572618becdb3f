export function SampleAdBanner() {
  return null;
}
