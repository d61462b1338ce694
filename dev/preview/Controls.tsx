import logins from '../../server/dev/seed/logins.json';
import {signIn} from '../../src/api/account';
import {createApiClient} from '../../src/api/client';
import type {Services} from '../../src/services';
import type {BillingOutcome} from '../fakes/billing';
import {ALERT_KINDS} from '../fakes/pushService';
import {CameraControls} from './CameraControls';
import {previewDevice, useDeviceState} from './device';
import {storeSession} from './services';

const SWITCHES = [
  ['isAirplaneMode', 'Airplane mode'],
  ['hasCameraError', 'Camera fails'],
  ['isStorageFull', 'Storage is full'],
] as const;
const PERMISSIONS = [
  ['cameraPermission', 'Camera permission'],
  ['notificationPermission', 'Notification permission'],
] as const;

/** The panel beside the phone's frame. */
export function Controls({services}: {services: Services}) {
  async function switchUser(email: string) {
    const session = await signIn(createApiClient(services), {
      email,
      password: logins.password,
    });
    await storeSession(services, session);
    location.reload();
  }

  return (
    <div>
      <fieldset>
        <legend>Sign in as</legend>
        {logins.accounts.map(({email, display_name, role}) => (
          <button
            key={email}
            onClick={() =>
              switchUser(email)
            }>{`${display_name} (${role})`}</button>
        ))}
      </fieldset>
      <CameraControls storage={services.storage} />
      <DeviceControls />
      <DeviceOutput />
    </div>
  );
}

function Options({values}: {values: string[]}) {
  return values.map(value => <option key={value}>{value}</option>);
}

function DeviceControls() {
  const state = useDeviceState();
  return (
    <fieldset>
      <legend>Phone</legend>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={state[name]}
            onChange={event =>
              previewDevice.setState({[name]: event.target.checked})
            }
          />{' '}
          {label}
        </label>
      ))}
      {PERMISSIONS.map(([name, label]) => (
        <label key={name}>
          {label}{' '}
          <select
            value={state[name]}
            onChange={event =>
              previewDevice.setState({[name]: event.target.value})
            }>
            <Options values={['undetermined', 'granted', 'denied']} />
          </select>
        </label>
      ))}
      <label>
        Billing outcome{' '}
        <select
          onChange={event =>
            previewDevice.billing.setOutcome(
              event.target.value as BillingOutcome,
            )
          }>
          <Options values={['confirm', 'decline', 'hang', 'unavailable']} />
        </select>
      </label>
      {ALERT_KINDS.map(kind => (
        <button
          key={kind}
          onClick={() => previewDevice.push.emitScriptedAlert(kind)}>
          Scripted alert: {kind}
        </button>
      ))}
    </fieldset>
  );
}

function DeviceOutput() {
  const {notifications, shares} = useDeviceState();
  return (
    <fieldset>
      <legend>Notifications and shared files</legend>
      {notifications.map(({title, body, alert}, index) => (
        <button
          key={index}
          onClick={() =>
            previewDevice.notificationPresses.emit(alert)
          }>{`${title}: ${body}`}</button>
      ))}
      {shares.map(({title, message, file}, index) => (
        <div key={index}>
          <a
            download={file?.name}
            href={file && `data:${file.mimeType};base64,${file.base64}`}>
            {title}
          </a>{' '}
          {message}
        </div>
      ))}
    </fieldset>
  );
}
