import Camera from 'lucide-react-native/icons/camera';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import appIconUrl from '../../../assets/icon/app_icon.svg';
import {emitDeviceEvent} from '../preview_device';

const OTHER_APPS = [
  {AppIcon: Phone, background: '#4CB872'},
  {AppIcon: Mail, background: '#4A90E2'},
  {AppIcon: Camera, background: '#5A616E'},
];

export function Dock() {
  return (
    <div className="home-dock">
      {OTHER_APPS.map(({AppIcon, background}) => (
        <span key={background} aria-hidden style={{background}}>
          <AppIcon size={31} strokeWidth={1.6} />
        </span>
      ))}
      <button onClick={() => emitDeviceEvent('appState', true)}>
        <img src={appIconUrl} alt="Paperpin" />
      </button>
    </div>
  );
}
