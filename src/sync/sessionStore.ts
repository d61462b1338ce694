import {createStore} from 'zustand/vanilla';
import {PROFILE_KEY} from '../db/keys';
import {readCachedValue, writeValue} from '../db/values';
import type {Services} from '../services';
import type {Profile, Session} from '../types/entities';
import {createCoalescedTask} from '../utils/coalescedTask';

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The user whose session the server ended. Their outbox is still stored. */
  expiredProfile: Profile | null;
  restoreSession(): Promise<void>;
  /** Starts a session, or replaces its token or profile. */
  setSession(session: Session): Promise<void>;
  expireSession(): Promise<void>;
  /**
   * Ignores `expireSession` while `work` runs. A request that ends the current
   * token makes the server refuse that token before its own reply arrives.
   */
  suspendExpiry(work: () => Promise<void>): Promise<void>;
  clearSession(): Promise<void>;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore({
  storage,
  tokenStorage,
  crashReporter,
}: Pick<Services, 'storage' | 'tokenStorage' | 'crashReporter'>) {
  function reportError(error: unknown) {
    crashReporter.reportError(error, {sync_stage: 'session_storage'});
  }

  return createStore<SessionState>((set, get) => {
    let suspensionCount = 0;

    const saveSession = createCoalescedTask(async () => {
      const {session} = get();
      const storedProfile = await readCachedValue<Profile>(
        storage,
        PROFILE_KEY,
      );
      // An interrupted save must not pair one user's token with another's profile.
      if (storedProfile?.id !== session?.profile.id) {
        await storage.removeMany([PROFILE_KEY]);
      }
      if (session) {
        await tokenStorage.setToken(session.token);
        await writeValue(storage, PROFILE_KEY, session.profile);
      } else {
        await tokenStorage.removeToken();
      }
    });

    function updateSession(
      session: Session | null,
      expiredProfile: Profile | null = null,
    ) {
      set({session, expiredProfile});
      return saveSession().catch(reportError);
    }

    return {
      isRestored: false,
      session: null,
      expiredProfile: null,
      async restoreSession() {
        const [token, profile] = await Promise.all([
          tokenStorage.getToken().catch(reportError),
          readCachedValue<Profile>(storage, PROFILE_KEY),
        ]);
        // iOS keeps the token across a reinstall; without a profile it is ignored.
        set({
          isRestored: true,
          session: token && profile ? {token, profile} : null,
        });
      },
      setSession: session => updateSession(session),
      async expireSession() {
        if (suspensionCount === 0) {
          await updateSession(null, get().session?.profile);
        }
      },
      suspendExpiry(work) {
        suspensionCount++;
        return work().finally(() => suspensionCount--);
      },
      clearSession: () => updateSession(null),
    };
  });
}
