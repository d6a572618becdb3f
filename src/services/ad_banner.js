/**
 * An ad banner sizes itself and calls its `onLoadError` prop when it has no ad.
 * The release has no ad vendor, so this one renders nothing.
 */
export function AdBanner() {
  return null;
}
