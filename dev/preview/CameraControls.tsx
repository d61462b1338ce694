import {useState} from 'react';
import type {KeyValueStorage} from '../../src/services/storage';
import type {Guest} from '../../src/types/entities';
import {Replica} from '../../src/db/replica';
import {previewDevice} from './device';

const SAMPLES_PER_EVENT = 40;

/** Reads sample guests from the replicas that the app has stored. */
async function loadSamples(storage: KeyValueStorage) {
  const headerKeys = (await storage.getAllKeys()).filter(key =>
    key.endsWith('/header'),
  );
  return Promise.all(
    headerKeys.map(async key => {
      const replica = await Replica.loadFromStorage(
        storage,
        key.replace(/header$/, ''),
      );
      const guests = [...replica.guests.getGuestIds()].flatMap(
        guestId => replica.guests.getGuest(guestId) ?? [],
      );
      guests.sort((first, second) => first.name.localeCompare(second.name));
      return {
        key,
        eventName: replica.header.details.event.name,
        guests: guests.slice(0, SAMPLES_PER_EVENT),
      };
    }),
  );
}

function describeGuest(guest: Guest) {
  return `${guest.name} (${guest.arrived_count} of ${guest.plus_ones + 1} in, RSVP ${guest.rsvp})`;
}

export function CameraControls({storage}: {storage: KeyValueStorage}) {
  const [samples, setSamples] = useState<
    Awaited<ReturnType<typeof loadSamples>>
  >([]);
  const scanCode = previewDevice.scannedCodes.emit;
  const refreshSamples = () => loadSamples(storage).then(setSamples);
  return (
    <fieldset onPointerEnter={refreshSamples} onFocus={refreshSamples}>
      <legend>Show the camera a code</legend>
      <select
        aria-label="Sample code"
        value=""
        onChange={event => scanCode(event.target.value)}>
        <option value="">Choose a sample code</option>
        <option value="unknown-code">An unknown code</option>
        {samples.map(({key, eventName, guests}) => (
          <optgroup key={key} label={eventName}>
            {guests.map(guest => (
              <option key={guest.id} value={guest.qr_code ?? ''}>
                {describeGuest(guest)}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
      <input
        aria-label="Code"
        placeholder="Or type a code and press Enter"
        onKeyDown={event =>
          event.key === 'Enter' && scanCode(event.currentTarget.value)
        }
      />
    </fieldset>
  );
}
