import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Reserves a square of `size` for a decorative paper. A paper costs more than
 * the row or tile around it, so it mounts in a later, interruptible render.
 */
export function DeferredPicture({size, children}) {
  const isMounted = useDeferredValue(true, false);

  return (
    <View aria-hidden style={[styles.picture, {width: size, height: size}]}>
      {isMounted && children}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {pointerEvents: 'none'},
});
