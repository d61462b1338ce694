import {useNavigation} from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import {
  FREE_HEADCOUNT_LIMIT,
  getRemainingFreeHeadcount,
} from '../../domain/capacity';
import type {EventView} from '../../types/eventView';
import {formatQuantity} from '../../utils/formatNumber';
import {Notice} from '../Notice';

const WARNING_THRESHOLD = 5;

/** Appears as a free event nears its limit, and opens Plan. */
export function FreeLimitNotice({view}: {view: EventView}) {
  const navigation = useNavigation();
  const remainingCount = getRemainingFreeHeadcount(view);
  return remainingCount > WARNING_THRESHOLD ? null : (
    <Notice
      tone="primary"
      icon={Ticket}
      message={
        remainingCount === 0
          ? `All ${FREE_HEADCOUNT_LIMIT} guests of the free plan are used`
          : `${formatQuantity(remainingCount, 'guest')} left on the free plan`
      }
      onPress={() =>
        navigation.navigate('Plan', {eventId: view.details.event.id})
      }
    />
  );
}
