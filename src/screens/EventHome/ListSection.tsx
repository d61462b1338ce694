import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {NoListNotice} from '../../components/NoListNotice';
import {ProgressBar} from '../../components/ProgressBar';
import {SectionHeader} from '../../components/SectionHeader';
import {Touchable} from '../../components/Touchable';
import {SIZES} from '../../constants/layout';
import {isListFull} from '../../domain/capacity';
import {hasPermission} from '../../domain/permissions';
import type {GuestList} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';

export function ListSection({view}: {view: EventView}) {
  const navigation = useNavigation();
  const {event, membership, lists} = view.details;
  const newListAction = {
    label: 'New list',
    onPress: () => navigation.navigate('ListForm', {eventId: event.id}),
  };
  return (
    <>
      <SectionHeader
        title={membership.role === 'promoter' ? 'Your lists' : 'Guest lists'}
        action={
          hasPermission(membership.role, 'edit_event')
            ? newListAction
            : undefined
        }
      />
      {lists.length > 0 ? (
        <RowGroup>
          {lists.map(list => (
            <ListSummaryRow key={list.id} view={view} list={list} />
          ))}
        </RowGroup>
      ) : (
        <NoListNotice />
      )}
    </>
  );
}

function ListSummaryRow({view, list}: {view: EventView; list: GuestList}) {
  const navigation = useNavigation();
  const {listedCount, arrivedCount} = view.counts.byList[list.id];
  const capacitySuffix =
    list.capacity === null ? '' : `/${formatCount(list.capacity)}`;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('GuestList', {
          eventId: view.details.event.id,
          listId: list.id,
        })
      }>
      <Row style={styles.row}>
        <Column flex={1} gap={8}>
          <Row isSpread gap={0} style={styles.summary}>
            <Row gap={6} style={styles.name}>
              <AppText variant="bodyBold" numberOfLines={1}>
                {list.name}
              </AppText>
              {isListFull(view, list.id) && (
                <Row>
                  <Badge label="Full" tone="warning" />
                </Row>
              )}
            </Row>
            <AppText variant="caption" color="textSecondary" isTabular>
              {joinDetails(
                `${formatCount(listedCount)}${capacitySuffix} listed`,
                arrivedCount > 0 && `${formatCount(arrivedCount)} in`,
              )}
            </AppText>
          </Row>
          {list.capacity !== null && (
            <ProgressBar
              label="Listed"
              value={listedCount}
              max={list.capacity}
            />
          )}
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: SIZES.row, paddingVertical: 14},
  summary: {flexWrap: 'wrap'},
  name: {maxWidth: '100%', paddingRight: 8},
});
