import type {KeyValueStorage} from '../../src/services/storage';
import {createSessionStore} from '../../src/sync/sessionStore';
import type {SessionStore} from '../../src/sync/sessionStore';
import {selectEventView} from '../../src/sync/state';
import type {SyncTiming} from '../../src/sync/timing';
import type {SyncEngine} from '../../src/sync/types';
import {createUserRuntime} from '../../src/sync/userRuntime';
import type {Session} from '../../src/types/entities';
import {MemoryStorage} from './memoryStorage';
import {SimulatedNetwork} from './simulatedNetwork';
import {waitUntil} from './waitUntil';

/** Runs the app's session store and sync engine on a simulated disk, network and clock. */
export class SimulatedPhone {
  readonly storage = new MemoryStorage();
  readonly network = new SimulatedNetwork();
  readonly crashReports: {error: unknown; tags?: object}[] = [];
  /** Added to the real time to give the device's clock. */
  clockSkewMs = 0;
  timing: Partial<SyncTiming> = {};
  /** The number of socket messages since the last launch or sign-in. */
  socketMessageCount = 0;
  engine!: SyncEngine;
  private sessionStore!: SessionStore;
  private storageHandle!: KeyValueStorage;
  private killController = new AbortController();
  private token: string | null = null;
  private readonly crashReporter = {
    reportError: (error: unknown, tags?: object) =>
      this.crashReports.push({error, tags}),
  };

  constructor(private readonly serverUrl: string) {}

  get state() {
    return this.engine.store.getState();
  }

  get session() {
    return this.sessionStore.getState().session;
  }

  /** Starts the app, and its engine if a session is stored. */
  async launchApp() {
    this.killController = new AbortController();
    this.storageHandle = this.storage.openHandle(this.killController.signal);
    const setToken = async (token: string | null) => {
      this.token = token;
    };
    this.sessionStore = createSessionStore({
      storage: this.storageHandle,
      crashReporter: this.crashReporter,
      tokenStorage: {
        getToken: async () => this.token,
        setToken,
        removeToken: () => setToken(null),
      },
    });
    await this.sessionStore.getState().restoreSession();
    if (this.session) {
      await this.startEngine(this.session.profile.id);
    }
  }

  /** Ends the process. Writes that are in progress are lost. */
  async killApp() {
    this.killController.abort();
    await this.engine?.stop();
  }

  /** Lets the writes in progress finish, then kills and launches the app. */
  async restartApp() {
    await waitUntil(() => this.storage.pendingCallCount === 0);
    await this.killApp();
    await this.launchApp();
  }

  async signIn(session: Session) {
    await this.engine?.stop();
    await this.sessionStore.getState().setSession(session);
    await this.startEngine(session.profile.id);
  }

  findView(eventId: string) {
    return selectEventView(this.state, eventId);
  }

  /** Resolves when no request to the server and no storage call is in progress. */
  waitUntilIdle() {
    return waitUntil(
      () =>
        this.network.activeRequestCount + this.storage.pendingCallCount === 0,
    );
  }

  /** Resolves once no change is waiting, and the event's latest state is pulled and stored. */
  async synchronizeEvent(eventId: string) {
    do {
      await waitUntil(() => this.state.pendingChangeCount === 0);
      await this.engine.refreshEvent(eventId);
      await this.waitUntilIdle();
    } while (this.state.pendingChangeCount > 0);
  }

  private startEngine(userId: string) {
    const {api, engine} = createUserRuntime(this.sessionStore, {
      userId,
      serverUrl: this.serverUrl,
      storage: this.storageHandle,
      connectivity: this.network.connectivity,
      createSocket: this.network.createSocket,
      crashReporter: this.crashReporter,
      timing: this.timing,
      getDeviceTime: () => Date.now() + this.clockSkewMs,
    });
    api.defaults.adapter = this.network.sendRequest;
    this.socketMessageCount = 0;
    engine.onServerMessage(() => this.socketMessageCount++);
    this.engine = engine;
    return engine.start();
  }
}
