import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceSettings } from './deviceControls';
import { deviceSettings, updateDeviceSettings } from './deviceSettingsStore';

interface SettingSelectProps<Key extends keyof DeviceSettings> {
  label: string;
  settingKey: Key;
  valuesByLabel: Record<string, DeviceSettings[Key]>;
}

export function SettingSelect<Key extends keyof DeviceSettings>({
  label,
  settingKey,
  valuesByLabel,
}: SettingSelectProps<Key>): ReactElement {
  const settings = useStore(deviceSettings);
  return (
    <label>
      {label}
      <select
        value={JSON.stringify(settings[settingKey])}
        onChange={({ target }) => updateDeviceSettings({ [settingKey]: JSON.parse(target.value) })}
      >
        {Object.entries(valuesByLabel).map(([optionLabel, value]) => (
          <option key={optionLabel} value={JSON.stringify(value)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
