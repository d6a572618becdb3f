import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a stable function that opens `noteId` in the Editor. */
export function useOpenNote() {
  const navigation = useNavigation();

  return useCallback(
    noteId => {
      // A second tap can arrive during the transition to the Editor.
      if (navigation.isFocused()) {
        navigation.navigate('Editor', {noteId});
      }
    },
    [navigation],
  );
}
