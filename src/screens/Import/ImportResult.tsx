import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import {IconAvatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {findList} from '../../domain/eventDetails';
import {useIsTapGuardActive} from '../../hooks/useIsTapGuardActive';
import type {EventView} from '../../types/eventView';
import {formatQuantity} from '../../utils/formatNumber';
import {formatRowNumbers, IMPORT_TITLE} from './messages';
import type {PreviewState} from './useImportPreview';

export function ImportResult({
  view,
  preview,
}: {
  view: EventView;
  preview: PreviewState;
}) {
  const navigation = useNavigation();
  const isTapGuardActive = useIsTapGuardActive();
  const {rows, headcount, headcountsByListId, skippedDuplicateCount} =
    preview.selection;
  const {invalidRows} = preview.review;
  const listIds = [...headcountsByListId.keys()];
  const onlyList =
    listIds.length === 1 ? findList(view.details, listIds[0]) : undefined;
  const destination = onlyList?.name ?? formatQuantity(listIds.length, 'list');
  return (
    <Screen
      title={IMPORT_TITLE}
      footer={
        <Button
          label="Done"
          flex={1}
          isLocked={isTapGuardActive}
          onPress={navigation.goBack}
        />
      }>
      <SyncBanner view={view} />
      <EmptyState
        icon={CircleCheck}
        title={`${formatQuantity(rows.length, 'guest')} imported`}
        message={`That’s ${formatQuantity(headcount, 'more person', 'more people')} on ${destination}.`}>
        {skippedDuplicateCount + invalidRows.length > 0 && (
          <RowGroup>
            {skippedDuplicateCount > 0 && (
              <ListRow
                title={`${formatQuantity(skippedDuplicateCount, 'duplicate')} skipped`}
                leading={<IconAvatar icon={Copy} tone="warning" />}
              />
            )}
            {invalidRows.length > 0 && (
              <ListRow
                title={`${formatQuantity(invalidRows.length, 'row')} not imported`}
                detail={formatRowNumbers(invalidRows)}
                leading={<IconAvatar icon={CircleAlert} tone="error" />}
              />
            )}
          </RowGroup>
        )}
      </EmptyState>
    </Screen>
  );
}
