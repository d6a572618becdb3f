import {setDeviceSetting, useDeviceSetting} from '../preview_device';

export function SettingSelect({name, label, values}) {
  return (
    <label>
      {label}
      <select
        value={useDeviceSetting(name)}
        onChange={event => setDeviceSetting(name, event.target.value)}>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
