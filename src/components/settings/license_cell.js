import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {Cell} from '../cells/cell';
import {AppText} from '../controls/app_text';

export function LicenseCell({name, license, text}) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Cell
        label={name}
        detail={license}
        aria-expanded={isExpanded}
        hasChevron={!isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="footnote" color="secondary" style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
});
