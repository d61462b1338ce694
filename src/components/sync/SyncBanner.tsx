import type {StyleProp, ViewStyle} from 'react-native';
import type {EventView} from '../../types/eventView';
import {Column} from '../Flex';
import {Notice} from '../Notice';
import {useSyncNotices} from './useSyncNotices';

interface SyncBannerProps {
  /** Without a view, the banner covers all of the user's events. */
  view?: EventView;
  style?: StyleProp<ViewStyle>;
}

/** Says what is not in sync. Renders nothing when everything is. */
export function SyncBanner({view, style}: SyncBannerProps) {
  const notices = useSyncNotices(view);
  return notices.length === 0 ? null : (
    <Column gap={8} style={style}>
      {notices.map(notice => (
        <Notice key={notice.kind} {...notice} />
      ))}
    </Column>
  );
}
