import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {StyleSheet} from 'react-native';
import {getFailureCode} from '../../api/apiError';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Notice} from '../../components/Notice';
import {Screen, ScreenFrame} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionedList} from '../../components/SectionedList';
import {Skeleton} from '../../components/Skeleton';
import {SPACING} from '../../constants/layout';
import type {ScreenProps} from '../../navigation/routes';
import {useCurrentTime, useIsOnline} from '../../sync/hooks';
import {AlertRow} from './AlertRow';
import {useAlertSections} from './useAlertSections';

const TITLE = 'Alerts';

export function AlertsScreen({navigation}: ScreenProps<'Alerts'>) {
  const {query, sections, newIds, hasAlerts} = useAlertSections();
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();

  function loadOlderAlerts() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  if (!query.data) {
    return (
      <Screen title={TITLE}>
        {query.error ? (
          <ErrorState
            failureCode={getFailureCode(query.error)}
            onRetry={query.refetch}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const staleNotice =
    isOnline && !query.isError ? null : (
      <Notice
        tone="warning"
        icon={CloudOff}
        message={isOnline ? 'Couldn’t check for new alerts' : 'You’re offline'}
        detail="New alerts arrive with the next sync."
      />
    );

  if (!hasAlerts) {
    return (
      <Screen title={TITLE} onRefresh={query.refetch}>
        {staleNotice}
        <EmptyState
          icon={Bell}
          title="No alerts yet"
          message="Important arrivals, new guests and full lists show up here as they happen.">
          <Button
            label="Notification settings"
            variant="secondary"
            onPress={() => navigation.navigate('Settings')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={TITLE} />
      <SectionedList
        sections={sections}
        renderRow={alert => (
          <AlertRow
            alert={alert}
            isNew={newIds.has(alert.id)}
            currentTime={currentTime}
          />
        )}
        header={staleNotice}
        footer={
          query.hasNextPage ? (
            <Button
              label="Show older alerts"
              variant="text"
              isBusy={query.isFetchingNextPage}
              isDisabled={!isOnline}
              onPress={loadOlderAlerts}
              style={styles.footer}
            />
          ) : null
        }
        onRefresh={query.refetch}
        onEndReached={loadOlderAlerts}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: SPACING.gap},
});
