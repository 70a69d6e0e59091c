import { useRef, useState, type ReactElement } from 'react';

import sampleCompany from '../accounts.json';
import { DEFAULT_POSITION } from '../standIns/fakeLocation';
import { TOWNS } from '../standIns/map/permianBasin';
import type { Credentials } from './deviceControls';
import { SettingSelect } from './SettingSelect';

const SWITCH_VALUES = { Off: false, On: true };
const PERMISSION_VALUES = {
  Allowed: 'granted',
  Denied: 'denied',
  'Not asked yet': 'undetermined',
} as const;
const POSITION_VALUES = { 'Highway 302': DEFAULT_POSITION, ...TOWNS, 'No GPS fix': null };
const BIOMETRIC_VALUES = {
  'Not set up': 'unavailable',
  Matches: 'success',
  'Does not match': 'failed',
  Cancelled: 'cancelled',
  'Locked out': 'lockout',
} as const;

/** The app in a phone-size frame, beside the controls for its stand-ins. */
export function Simulator(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [signInError, setSignInError] = useState('');

  async function signIn(credentials: Credentials): Promise<void> {
    setSignInError('');
    try {
      await frameRef.current?.contentWindow?.deviceControls.signIn(credentials);
    } catch (error) {
      setSignInError(String(error));
    }
  }

  return (
    <main className="simulator">
      <iframe ref={frameRef} title="Phone" src={location.href} />
      <aside>
        <h1>Winchline simulator</h1>
        <p>The server is real; the phone is simulated. A private window is a second phone.</p>

        <h2>Sign in to {sampleCompany.companyName}</h2>
        <section>
          {sampleCompany.accounts.map((account) => (
            <button key={account.email} onClick={() => void signIn(account)}>
              {account.name} <small>{account.role}</small>
            </button>
          ))}
        </section>
        {signInError !== '' && <p role="alert">{signInError}</p>}

        <h2>Phone</h2>
        <section>
          <SettingSelect
            label="Airplane mode"
            settingKey="isAirplaneMode"
            valuesByLabel={SWITCH_VALUES}
          />
          <SettingSelect
            label="App in background"
            settingKey="isInBackground"
            valuesByLabel={SWITCH_VALUES}
          />
          <SettingSelect label="Position" settingKey="position" valuesByLabel={POSITION_VALUES} />
          <SettingSelect
            label="Biometrics"
            settingKey="biometricResult"
            valuesByLabel={BIOMETRIC_VALUES}
          />
          <button onClick={() => frameRef.current?.contentWindow?.location.assign('/')}>
            Restart the app
          </button>
        </section>

        <h2>Permissions</h2>
        <section>
          <SettingSelect
            label="Camera"
            settingKey="cameraPermission"
            valuesByLabel={PERMISSION_VALUES}
          />
          <SettingSelect
            label="Location"
            settingKey="locationPermission"
            valuesByLabel={PERMISSION_VALUES}
          />
          <SettingSelect
            label="Notifications"
            settingKey="notificationPermission"
            valuesByLabel={PERMISSION_VALUES}
          />
        </section>
      </aside>
    </main>
  );
}
