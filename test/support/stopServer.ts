import {once} from 'node:events';

/** Jest's global teardown. The server drops its database before it exits. */
export default async function stopServer() {
  if (globalThis.serverProcess.kill('SIGTERM')) {
    await once(globalThis.serverProcess, 'exit');
  }
}
