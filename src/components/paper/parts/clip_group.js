import {useId} from 'react';
import {ClipPath, G, Path} from 'react-native-svg';

export function ClipGroup({path, children}) {
  const clipId = useId();

  // Phones read clipRule from the clipped element, browsers from the path.
  return (
    <>
      <ClipPath id={clipId}>
        <Path d={path} clipRule="evenodd" />
      </ClipPath>
      <G clipPath={`url(#${clipId})`} clipRule="evenodd">
        {children}
      </G>
    </>
  );
}
