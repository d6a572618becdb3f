import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import {useDeviceSetting} from '../preview_device';

const PLACEHOLDERS = {
  locked: {KindIcon: Lock, isNoteNeeded: false},
  unavailable: {KindIcon: Pin, isNoteNeeded: false},
  deleted: {KindIcon: Trash, isNoteNeeded: true},
  empty: {KindIcon: Plus, isNoteNeeded: true},
};

export function WidgetPlaceholder({kind, strings}) {
  const isOlderSystem = useDeviceSetting('isOlderSystem');
  const {KindIcon, isNoteNeeded} = PLACEHOLDERS[kind];
  const message =
    isNoteNeeded && isOlderSystem
      ? strings.chooseInAppMessage
      : strings[`${kind}Message`];

  return (
    <>
      <span className={isNoteNeeded ? 'widget-paper outline' : 'widget-paper'}>
        <KindIcon size={22} strokeWidth={1.7} />
      </span>
      <strong>{strings[`${kind}Title`]}</strong>
      <small>{message}</small>
    </>
  );
}
