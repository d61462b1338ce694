import {useNavigation} from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import {useMemo} from 'react';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {getLimitEffects} from '../../domain/import/limitEffects';
import type {LimitEffect} from '../../domain/import/limitEffects';
import {hasPermission} from '../../domain/permissions';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import {formatRowNumbers} from './messages';
import type {PreviewState} from './useImportPreview';

interface PreviewNoticesProps {
  view: EventView;
  preview: PreviewState;
  isFile: boolean;
}

export function PreviewNotices({view, preview, isFile}: PreviewNoticesProps) {
  const {newRows, duplicateRows} = preview.review;
  const multilineRows = useMemo(
    () => newRows.concat(duplicateRows).filter(row => row.mayContainRows),
    [newRows, duplicateRows],
  );
  return (
    <>
      {isFile && <OfflineNotice action="Importing a file" />}
      {view.download && (
        <Notice
          tone="warning"
          message="The event’s guests are still downloading, so some duplicates may not show yet."
        />
      )}
      {getLimitEffects(view, preview.selection)
        .filter(effect => effect.excessCount > 0)
        .map(effect => (
          <LimitNotice
            key={effect.list?.id ?? 'plan'}
            view={view}
            effect={effect}
          />
        ))}
      {multilineRows.length > 0 && (
        <Notice
          tone="warning"
          message={`${formatRowNumbers(multilineRows)}: a cell has several lines. If those are separate guests, look for a stray quotation mark.`}
        />
      )}
    </>
  );
}

function LimitNotice({view, effect}: {view: EventView; effect: LimitEffect}) {
  const navigation = useNavigation();
  const {event, membership} = view.details;
  const excess = formatCount(effect.excessCount);
  if (effect.list) {
    const message = `${effect.list.name} would be ${excess} over capacity.`;
    return membership.role === 'promoter' ? (
      <Notice
        tone="error"
        icon={Users}
        message={`${message} Untick some guests, or ask for more room.`}
      />
    ) : (
      <Notice tone="warning" icon={Users} message={message} />
    );
  }
  const remedy = hasPermission(membership.role, 'change_plan')
    ? 'Upgrade'
    : 'Ask the owner to upgrade';
  return (
    <Notice
      tone="error"
      icon={Ticket}
      message={`That’s ${excess} more than the free plan holds. ${remedy}, or untick some guests.`}
      onPress={() => navigation.navigate('Plan', {eventId: event.id})}
    />
  );
}
