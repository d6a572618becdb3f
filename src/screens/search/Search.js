import {useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {SearchField} from '../../components/controls/search_field';
import {SearchResults} from '../../components/search/search_results';
import {SIZES, SPACING} from '../../theme/metrics';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={styles.screen}>
      <View style={styles.field}>
        <SearchField autoFocus onChangeText={setQuery} />
      </View>
      <SearchResults query={deferredQuery} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  field: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
