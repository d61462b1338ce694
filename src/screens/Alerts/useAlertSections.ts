import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {
  useAlertPages,
  useDropOlderAlertPages,
  useMarkAlertsRead,
} from '../../queries/alerts';
import type {Alert} from '../../types/entities';

/** Marks the alerts read. They stay under "New" until the screen closes. */
export function useAlertSections() {
  const query = useAlertPages();
  const {data, dataUpdatedAt} = query;
  const {mutate: markAlertsRead} = useMarkAlertsRead();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  useDropOlderAlertPages();

  const alerts = useMemo(
    () =>
      (data?.pages ?? [])
        .flatMap(page => page.alerts)
        .sort(compareByTimeDescending),
    [data],
  );
  const addedIds = alerts
    .filter(alert => !alert.is_read && !newIds.has(alert.id))
    .map(alert => alert.id);
  if (addedIds.length > 0) {
    setNewIds(new Set([...newIds, ...addedIds]));
  }

  // `dataUpdatedAt` repeats a failed request after the next successful fetch.
  const newestPage = data?.pages[0];
  useEffect(() => {
    if (isFocused && newestPage?.unread_count && newestPage.alerts.length > 0) {
      markAlertsRead(newestPage.alerts[0].id);
    }
  }, [dataUpdatedAt, isFocused, markAlertsRead, newestPage]);

  const sections = useMemo(
    () => [
      {title: 'New', items: alerts.filter(alert => newIds.has(alert.id))},
      {title: 'Earlier', items: alerts.filter(alert => !newIds.has(alert.id))},
    ],
    [alerts, newIds],
  );
  return {query, sections, newIds, hasAlerts: alerts.length > 0};
}

/** The server lists alerts in the order they synced. */
function compareByTimeDescending(first: Alert, second: Alert) {
  return Date.parse(second.created_at) - Date.parse(first.created_at);
}
