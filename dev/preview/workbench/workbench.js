import {useEffect, useState} from 'react';
import {useColorScheme} from 'react-native';

import {HomeScreen} from '../home_screen/home_screen';
import {
  addDeviceListener,
  emitDeviceEvent,
  urlParameters,
} from '../preview_device';
import {ControlPanel} from './control_panel';
import {PhoneFrame} from './phone_frame';
import './workbench.css';

function useIsAppActive() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => addDeviceListener('appState', setIsActive), []);
  return isActive;
}

/** As on a phone, touching the home screen sends the app to the background. */
export function Workbench() {
  const colorScheme = useColorScheme();
  const isAppActive = useIsAppActive();

  function suspendApp() {
    if (isAppActive) {
      emitDeviceEvent('appState', false);
    }
  }

  return (
    <main className="workbench" style={{colorScheme}}>
      <PhoneFrame caption={isAppActive ? 'App' : 'App, in the background'}>
        {/* The iframe gives sheets and window dimensions a phone's size. */}
        <iframe title="Paperpin" src={`?app&framed&${urlParameters}`} />
      </PhoneFrame>
      <PhoneFrame
        caption="Home screen"
        hasWallpaper
        onPointerDownCapture={suspendApp}>
        <HomeScreen />
      </PhoneFrame>
      <ControlPanel isAppActive={isAppActive} />
    </main>
  );
}
