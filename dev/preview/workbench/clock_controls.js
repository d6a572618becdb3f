import {DAY_MS, HOUR_MS} from '../../../src/utils/durations';
import {getDeviceSetting, setDeviceSetting} from '../preview_device';
import {useDeviceTime} from './use_device_time';

function advanceClock(durationMs) {
  const offsetMs = getDeviceSetting('clockOffsetMs');
  setDeviceSetting('clockOffsetMs', offsetMs + durationMs);
}

export function ClockControls() {
  const deviceTime = useDeviceTime();

  return (
    <section>
      <h2>
        Clock ·{' '}
        {deviceTime.toLocaleString('en-GB', {
          dateStyle: 'medium',
          timeStyle: 'short',
        })}
      </h2>
      <div className="control-buttons">
        <button onClick={() => advanceClock(HOUR_MS)}>+1 hour</button>
        <button onClick={() => advanceClock(DAY_MS)}>+1 day</button>
        <button onClick={() => advanceClock(31 * DAY_MS)}>+31 days</button>
        <button onClick={() => setDeviceSetting('clockOffsetMs', 0)}>
          Reset clock
        </button>
      </div>
    </section>
  );
}
