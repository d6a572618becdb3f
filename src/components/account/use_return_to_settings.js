import {useNavigation} from '@react-navigation/native';

export function useReturnToSettings() {
  const navigation = useNavigation();

  return function returnToSettings() {
    // The user can leave the screen while its request is in flight.
    if (navigation.isFocused()) {
      navigation.popTo('Settings');
    }
  };
}
