import {View} from 'react-native';

/** Fire 'loadError' on the `ad-banner` view to simulate a failed load. */
export function FakeAdBanner() {
  return <View testID="ad-banner" />;
}
