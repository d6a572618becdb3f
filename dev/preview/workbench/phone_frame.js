import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import {useDeviceSetting} from '../preview_device';
import {useDeviceTime} from './use_device_time';

export function PhoneFrame({caption, hasWallpaper, children, ...screenProps}) {
  const deviceTime = useDeviceTime();
  const WifiIcon = useDeviceSetting('isOnline') ? Wifi : WifiOff;

  return (
    <figure className="phone">
      <div
        className={hasWallpaper ? 'phone-screen wallpaper' : 'phone-screen'}
        {...screenProps}>
        {children}
        <div className="phone-status-bar" aria-hidden>
          {deviceTime.toLocaleTimeString('en-GB', {timeStyle: 'short'})}
          <span>
            <Signal size={17} strokeWidth={2.6} />
            <WifiIcon size={18} strokeWidth={2.4} />
            <BatteryFull size={24} />
          </span>
        </div>
        <div className="phone-home-bar" />
      </div>
      <figcaption>{caption}</figcaption>
    </figure>
  );
}
