import {Path} from 'react-native-svg';

export function Stroke({path, color, width, opacity, dashArray, transform}) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={transform}
    />
  );
}
