import {existsSync} from 'node:fs';
import path from 'node:path';

/** The server uses this port, and the preview the next one. */
const BASE_PORT = Number(process.env.E2E_PORT ?? 18080);
/** In order of preference: the headless shell opens a context much faster. */
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const SERVER_URL = `http://127.0.0.1:${BASE_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${BASE_PORT + 1}`;

export function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
