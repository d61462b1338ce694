import {execFileSync, spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import path from 'node:path';
import {createInterface} from 'node:readline';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const BINARY_PATH = path.join(ROOT_DIRECTORY, '.cache/integration-server');

declare global {
  var serverProcess: ChildProcess;
}

/** Jest's global set-up: runs the development server on a free port and a new database. */
export default async function startServer() {
  execFileSync('go', ['build', '-o', BINARY_PATH, './dev'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
  const server = spawn(
    BINARY_PATH,
    ['-temporary', '-seed=false', '-address', '127.0.0.1:0'],
    {stdio: ['ignore', 'pipe', 'inherit']},
  );
  globalThis.serverProcess = server;
  process.env.TEST_SERVER_URL = await new Promise<string>((resolve, reject) => {
    server.once('exit', exitCode =>
      reject(new Error(`Server exited with code ${exitCode} before listening`)),
    );
    createInterface({input: server.stdout}).on('line', line => {
      const serverUrl = line.match(/^Server: (.+)/)?.[1];
      if (serverUrl) {
        resolve(serverUrl);
      }
    });
  });
}
