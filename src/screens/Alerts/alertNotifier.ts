import {getHandledAlertsKey} from '../../db/keys';
import {readCachedValue, writeValue} from '../../db/values';
import type {Services} from '../../services';
import type {AlertNotification} from '../../services/push';
import type {Alert, Profile} from '../../types/entities';
import {formatQuantity} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';
import {formatPastTime} from '../../utils/formatTime';
import {describeAlert} from './describeAlert';

/** Ten times the server's page size. */
const MAX_STORED_ID_COUNT = 500;
const MAX_CATCH_UP_COUNT = 3;
/** A door that reconnects can cause dozens of pushes at once. */
const BURST_LIMIT = {countPerKind: 5, periodMs: 10_000};

interface AlertNotifierOptions extends Pick<
  Services,
  'storage' | 'crashReporter'
> {
  userId: string;
  getCurrentTime(): number;
  showNotification(notification: AlertNotification): Promise<void>;
}

/**
 * Decides which alerts become notifications. An alert can arrive by push and in
 * any number of pages, and is notified at most once, also across launches.
 */
export class AlertNotifier {
  private handledIds: string[] = [];
  /** The first page after signing in holds past alerts, not missed ones. */
  private isFirstPage = false;
  private recentPushes: {kind: Alert['kind']; time: number}[] = [];
  private readonly storageKey: string;
  private readonly loading: Promise<void>;

  constructor(private readonly options: AlertNotifierOptions) {
    this.storageKey = getHandledAlertsKey(options.userId);
    this.loading = readCachedValue<string[]>(
      options.storage,
      this.storageKey,
    ).then(storedIds => {
      this.handledIds = storedIds ?? [];
      this.isFirstPage = storedIds === null;
    });
  }

  async handlePush(alert: Alert) {
    await this.loading;
    if (
      this.takeUnhandled([alert]).length > 0 &&
      this.consumeBurstLimit(alert)
    ) {
      await this.notifyUser(alert);
    }
  }

  /** Keeps a later page from notifying an alert that the server sent as silent. */
  async skipAlert(alert: Alert) {
    await this.loading;
    this.takeUnhandled([alert]);
  }

  /** Notifies the newest of the alerts that no push delivered. `alerts` is newest first. */
  async handlePage(alerts: readonly Alert[], profile: Profile) {
    await this.loading;
    const missedAlerts = this.takeUnhandled(alerts).filter(
      alert =>
        !alert.is_read &&
        profile.push_enabled &&
        profile[`notify_${alert.kind}`],
    );
    if (this.isFirstPage) {
      this.isFirstPage = false;
      this.saveHandledIds();
      return;
    }

    const shownAlerts = missedAlerts.slice(0, MAX_CATCH_UP_COUNT);
    const omittedCount = missedAlerts.length - shownAlerts.length;
    // The newest is shown last, so that it is on top.
    for (const alert of [...shownAlerts].reverse()) {
      await this.notifyUser(alert, alert === shownAlerts[0] ? omittedCount : 0);
    }
  }

  private takeUnhandled(alerts: readonly Alert[]) {
    const unhandledAlerts = alerts.filter(
      alert => !this.handledIds.includes(alert.id),
    );
    if (unhandledAlerts.length > 0) {
      this.handledIds = [
        ...unhandledAlerts.map(alert => alert.id),
        ...this.handledIds,
      ].slice(0, MAX_STORED_ID_COUNT);
      this.saveHandledIds();
    }
    return unhandledAlerts;
  }

  private saveHandledIds() {
    const {storage, crashReporter} = this.options;
    writeValue(storage, this.storageKey, this.handledIds).catch(
      crashReporter.reportError,
    );
  }

  /** Returns whether the limit allows a notification for `alert`. */
  private consumeBurstLimit({kind}: Alert) {
    const time = this.options.getCurrentTime();
    this.recentPushes = this.recentPushes.filter(
      push => time - push.time < BURST_LIMIT.periodMs,
    );
    const isAllowed =
      this.recentPushes.filter(push => push.kind === kind).length <
      BURST_LIMIT.countPerKind;
    if (isAllowed) {
      this.recentPushes.push({kind, time});
    }
    return isAllowed;
  }

  private notifyUser(alert: Alert, omittedCount = 0) {
    const {getCurrentTime, showNotification, crashReporter} = this.options;
    const {title, detail} = describeAlert(alert);
    const body = joinDetails(
      detail,
      formatPastTime(alert.created_at, alert.time_zone, getCurrentTime()),
      omittedCount > 0 && formatQuantity(omittedCount, 'more alert'),
    );
    return showNotification({title, body, alert}).catch(
      crashReporter.reportError,
    );
  }
}
