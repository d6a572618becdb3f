import {StyleSheet, Text} from 'react-native';

import {useColors} from '../../theme/colors';
import {createMatchExcerpt} from '../../utils/search_highlight';
import {AppText} from '../controls/app_text';

export function HighlightedText({text, query, ...textProps}) {
  const colors = useColors();
  const {prefix, match, suffix} = createMatchExcerpt(text, query);
  const matchColors = {
    color: colors.accentText,
    backgroundColor: colors.accentTint,
  };

  return (
    <AppText {...textProps}>
      {prefix}
      {match !== '' && (
        <Text testID="search-match" style={[styles.match, matchColors]}>
          {match}
        </Text>
      )}
      {suffix}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: {fontWeight: '600'},
});
