import {StyleSheet, Switch, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {Cell} from './cell';

/** The whole row is the control, so the Switch itself takes no touches. */
export function SwitchCell({isOn, onChange, ...cellProps}) {
  const colors = useColors();

  return (
    <Cell
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{false: colors.track, true: colors.accent}}
            thumbColor={colors.thumb}
          />
        </View>
      }
      {...cellProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
