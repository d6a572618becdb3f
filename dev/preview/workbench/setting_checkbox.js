import {setDeviceSetting, useDeviceSetting} from '../preview_device';

export function SettingCheckbox({name, label}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={useDeviceSetting(name)}
        onChange={event => setDeviceSetting(name, event.target.checked)}
      />
    </label>
  );
}
