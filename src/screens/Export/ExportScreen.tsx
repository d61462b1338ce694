import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {EventGate} from '../../components/EventGate';
import {Column, Row} from '../../components/Flex';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {getFailureMessage} from '../../constants/failureMessages';
import type {ScreenProps} from '../../navigation/routes';
import {useShareExport} from '../../queries/spreadsheets';
import {useEventSyncStatus, useIsOnline} from '../../sync/hooks';
import type {Schemas} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {formatCount, formatQuantity} from '../../utils/formatNumber';

const TITLE = 'Export guests';
const FORMAT_OPTIONS = [
  {
    value: 'xlsx',
    label: 'Excel',
    detail: 'For Excel, Numbers and Sheets',
    icon: FileSpreadsheet,
  },
  {
    value: 'csv',
    label: 'CSV',
    detail: 'For mailing and ticket tools',
    icon: FileText,
  },
] as const;

export function ExportScreen({route}: ScreenProps<'Export'>) {
  return (
    <EventGate
      eventId={route.params.eventId}
      title={TITLE}
      permission="view_reports">
      {view =>
        view.counts.listedCount + view.counts.arrivedCount > 0 ? (
          <ExportForm view={view} />
        ) : (
          <EmptyExport eventId={route.params.eventId} />
        )
      }
    </EventGate>
  );
}

function ExportForm({view}: {view: EventView}) {
  const {event} = view.details;
  const [format, setFormat] = useState<Schemas['ExportFormat']>('xlsx');
  const isOnline = useIsOnline();
  const {pendingChangeCount} = useEventSyncStatus(event.id);
  const {mutate: shareExport, isPending, error} = useShareExport(event);
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={isPending ? 'Preparing the file' : 'Share file'}
          icon={Share}
          flex={1}
          isBusy={isPending}
          isDisabled={!isOnline}
          onPress={() => shareExport(format)}
        />
      }>
      <OfflineNotice action="Exporting" />
      {isOnline && error && (
        <Notice tone="error" message={getFailureMessage(error)} />
      )}
      {isOnline && pendingChangeCount > 0 && (
        <Notice
          tone="warning"
          message={`The file won’t include ${formatQuantity(pendingChangeCount, 'change')} that this phone is still sending.`}
        />
      )}
      <ExportSummary view={view} />
      <SectionHeader title="Format" />
      <RowGroup>
        {FORMAT_OPTIONS.map(({icon, ...option}) => (
          <OptionRow
            key={option.value}
            option={{
              ...option,
              leading: (
                <IconAvatar
                  icon={icon}
                  tone={option.value === format ? 'primary' : 'neutral'}
                />
              ),
            }}
            isSelected={option.value === format}
            onPress={() => setFormat(option.value)}
          />
        ))}
      </RowGroup>
      <AppText variant="small" color="textSecondary">
        The file holds your guests’ contact details, so share it with care.
      </AppText>
    </Screen>
  );
}

function ExportSummary({view: {details, counts}}: {view: EventView}) {
  return (
    <Card>
      <Column gap={4}>
        <AppText variant="bodyBold">{details.event.name}</AppText>
        <AppText color="textSecondary">
          <AppText variant="display" isTabular>
            {formatCount(counts.listedCount)}
          </AppText>
          {` ${counts.listedCount === 1 ? 'person' : 'people'} on ${formatQuantity(details.lists.length, 'list')}`}
        </AppText>
        <Row>
          <Badge
            tone="success"
            icon={CircleCheck}
            label={`${formatCount(counts.arrivedCount)} checked in`}
          />
        </Row>
      </Column>
      <AppText variant="small" color="textSecondary">
        {`One row for each guest, with their details, how many of the party arrived, when, and who checked them in. Times are in the event’s time zone, ${details.event.time_zone.replaceAll('_', ' ')}.`}
      </AppText>
    </Card>
  );
}

function EmptyExport({eventId}: {eventId: string}) {
  const navigation = useNavigation();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={FileSpreadsheet}
        title="No guests to export yet"
        message="Once there are guests, you can share them and their check-ins as a spreadsheet.">
        <Button
          label="Add guest"
          icon={Plus}
          onPress={() => navigation.navigate('GuestForm', {eventId})}
        />
      </EmptyState>
    </Screen>
  );
}
