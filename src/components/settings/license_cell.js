import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SIZES, SPACING} from '../../theme/metrics';
import {Cell} from '../cells/cell';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

export function LicenseCell({name, license, text}) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Cell
        label={name}
        detail={license}
        aria-expanded={isExpanded}
        accessory={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="secondary"
            size={SIZES.smallIcon}
          />
        }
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
