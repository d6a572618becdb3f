import {StyleSheet, View} from 'react-native';

// Fractions of the checkbox size.
const BORDER_WIDTH_RATIO = 0.11;
const BORDER_RADIUS_RATIO = 0.28;
const MARK_RATIOS = {
  left: 0.22,
  top: 0.27,
  width: 0.56,
  height: 0.33,
  stroke: 0.15,
};

export function CardCheckbox({isChecked, metrics, colors}) {
  const {checkboxSize: size, checkboxGap, lineHeight} = metrics;
  const boundsStyle = {
    width: size,
    height: size,
    marginTop: (lineHeight - size) / 2,
    marginRight: checkboxGap,
    borderRadius: size * BORDER_RADIUS_RATIO,
  };

  if (!isChecked) {
    const borderStyle = {
      borderWidth: size * BORDER_WIDTH_RATIO,
      borderColor: colors.checkboxColor,
    };
    return <View style={[boundsStyle, borderStyle]} />;
  }

  const markStyle = {
    left: size * MARK_RATIOS.left,
    top: size * MARK_RATIOS.top,
    width: size * MARK_RATIOS.width,
    height: size * MARK_RATIOS.height,
  };
  const thickness = size * MARK_RATIOS.stroke;
  const strokeStyle = {
    minWidth: thickness,
    minHeight: thickness,
    borderRadius: thickness / 2,
    backgroundColor: colors.paperColor,
  };
  return (
    <View style={[boundsStyle, {backgroundColor: colors.checkboxColor}]}>
      <View style={[styles.mark, markStyle]}>
        <View style={[styles.shortStroke, strokeStyle]} />
        <View style={[styles.longStroke, strokeStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {position: 'absolute', transform: [{rotate: '-48deg'}]},
  shortStroke: {position: 'absolute', left: 0, top: 0, bottom: 0},
  longStroke: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
