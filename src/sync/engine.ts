import {createStore} from 'zustand/vanilla';
import {getUserPrefix} from '../db/keys';
import type {OutboxEntry} from '../db/outboxStore';
import {removeKeys} from '../db/values';
import type {ServerMessage} from '../types/entities';
import {createEmitter} from '../utils/emitter';
import {ServerClock} from './clock';
import {createGuestCommands} from './commands';
import {Connection} from './connection';
import type {SyncContext} from './context';
import {EventCollection} from './eventCollection';
import {FailureMonitor} from './failureMonitor';
import {Outbox} from './outbox';
import {summarizeOutbox} from './outboxSummary';
import {Sender} from './sender';
import {buildState, INITIAL_STATE, selectEventView} from './state';
import {DEFAULT_TIMING} from './timing';
import type {SyncEngine, SyncEngineOptions} from './types';

/** Connects the parts of the sync engine. An engine starts and stops once. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const store = createStore(() => INITIAL_STATE);
  const messages = createEmitter<ServerMessage>();
  const refreshes = createEmitter();
  const monitor = new FailureMonitor(options.crashReporter, publishState);
  const clock = new ServerClock(options, monitor);
  const context: SyncContext = {
    ...options,
    timing: {...DEFAULT_TIMING, ...options.timing},
    clock,
    monitor,
    getSignal: () => connection.signal,
    isOnline: () => connection.isOnline,
    onRecovery: () => sender.resumeSending(),
    publishState,
  };

  let outboxSummary = summarizeOutbox([], false);
  const outbox = new Outbox(context, changedEntries => {
    outboxSummary = summarizeOutbox(
      outbox.entries,
      outbox.hasUnreadableEntries,
    );
    events.updateProjections(changedEntries);
    publishState();
    sender.sendPending();
  });
  const events: EventCollection = new EventCollection(context, outbox);
  const sender: Sender = new Sender(context, outbox, {
    getSendableEntries: () => outboxSummary.sendableEntries,
    onReply: eventId => events.pullEvent(eventId),
  });
  const connection: Connection = new Connection(context, events, sender, {
    loadStoredState,
    onMessage: messages.emit,
    onRefresh: refreshes.emit,
    onPollTimer() {
      monitor.retryFailedWrites();
      if (outbox.hasUnreadableEntries) {
        outbox.loadEntries();
      }
      publishState();
    },
  });

  function publishState() {
    store.setState(
      state => buildState(state, context, events, outboxSummary),
      true,
    );
  }

  // No event loads before the outbox, so no command can precede a stored operation.
  let loading: Promise<void> | undefined;
  function loadStoredState() {
    loading ??= Promise.all([clock.loadState(), outbox.loadEntries()]).then(
      () => events.loadList(),
    );
    return loading;
  }

  async function stop() {
    connection.stop();
    sender.cancelBackoff();
    await monitor.closeWriters();
  }

  function getProblemEntries(problemId: string) {
    return outboxSummary.entriesByProblemId.get(problemId) ?? [];
  }

  function getAllProblemEntries() {
    return [...outboxSummary.entriesByProblemId.values()].flat();
  }

  function retryEntries(entries: readonly OutboxEntry[]) {
    sender.cancelBackoff();
    outbox.resetDeliveries(entries);
    sender.sendPending();
  }

  return {
    ...createGuestCommands(outbox, clock, eventId =>
      selectEventView(store.getState(), eventId),
    ),
    store,
    start: () => connection.start(),
    stop,
    async eraseUserData() {
      await stop();
      await removeKeys(options.storage, getUserPrefix(options.userId));
    },
    handleForeground: () => connection.resynchronize(),
    async openEvent(eventId) {
      await loadStoredState();
      if (!events.syncsByEventId.has(eventId)) {
        await events.pullEvent(eventId);
      }
    },
    refreshEvent: eventId =>
      loadStoredState().then(() => events.pullEvent(eventId)),
    refreshEventList: () => loadStoredState().then(events.refreshList),
    retryProblem: problemId => retryEntries(getProblemEntries(problemId)),
    retryAllProblems: () => retryEntries(getAllProblemEntries()),
    discardProblem: problemId =>
      outbox.removeEntries(getProblemEntries(problemId)),
    discardAllProblems: () => outbox.removeEntries(getAllProblemEntries()),
    discardUnreadableChanges: () => outbox.discardUnreadableEntries(),
    getCurrentTime: () => clock.getCurrentTime(),
    onServerMessage: messages.subscribe,
    onRefresh: refreshes.subscribe,
  };
}
