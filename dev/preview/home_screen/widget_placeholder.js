import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import {useDeviceSetting} from '../preview_device';

const PLACEHOLDERS = {
  locked: {KindIcon: Lock, needsNote: false},
  unavailable: {KindIcon: Pin, needsNote: false},
  deleted: {KindIcon: Trash, needsNote: true},
  empty: {KindIcon: Plus, needsNote: true},
};

export function WidgetPlaceholder({kind, strings}) {
  const isOlderSystem = useDeviceSetting('isOlderSystem');
  const {KindIcon, needsNote} = PLACEHOLDERS[kind];
  const message =
    needsNote && isOlderSystem
      ? strings.chooseInAppMessage
      : strings[`${kind}Message`];

  return (
    <>
      <span className={needsNote ? 'widget-paper outline' : 'widget-paper'}>
        <KindIcon size={22} strokeWidth={1.7} />
      </span>
      <strong>{strings[`${kind}Title`]}</strong>
      <small>{message}</small>
    </>
  );
}
