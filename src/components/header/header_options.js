import {StyleSheet, View} from 'react-native';

// iOS 26 draws a glass capsule behind a custom item unless it is hidden.
function createItems(element) {
  return [{type: 'custom', element, hidesSharedBackground: true}];
}

/** Returns native-stack options that show the elements `left` and `right`. */
export function createHeaderOptions({left, right}) {
  const options = {};
  if (left) {
    const element = (
      <View testID="header-left" style={styles.items}>
        {left}
      </View>
    );
    options.headerLeft = () => element;
    options.unstable_headerLeftItems = () => createItems(element);
  }
  if (right) {
    const element = (
      <View testID="header-right" style={styles.items}>
        {right}
      </View>
    );
    options.headerRight = () => element;
    options.unstable_headerRightItems = () => createItems(element);
  }
  return options;
}

const styles = StyleSheet.create({
  items: {flexDirection: 'row', alignItems: 'center'},
});
