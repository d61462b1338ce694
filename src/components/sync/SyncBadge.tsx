import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {SIZES} from '../../constants/layout';
import type {EventView} from '../../types/eventView';
import {Badge} from '../Badge';
import {Row} from '../Flex';
import {Touchable} from '../Touchable';
import {useSyncNotices} from './useSyncNotices';

interface SyncBadgeProps {
  view: EventView;
  style?: StyleProp<ViewStyle>;
}

/** The compact form of `SyncBanner`: one centred badge per notice. */
export function SyncBadge({view, style}: SyncBadgeProps) {
  const notices = useSyncNotices(view);
  return notices.length === 0 ? null : (
    <Row gap={6} aria-live="polite" style={[styles.badges, style]}>
      {notices.map(({kind, shortMessage, tone, icon, onPress}) => {
        const badge = (
          <Badge key={kind} label={shortMessage} tone={tone} icon={icon} />
        );
        return onPress ? (
          <Touchable key={kind} onPress={onPress} style={styles.button}>
            {badge}
          </Touchable>
        ) : (
          badge
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: {flexWrap: 'wrap', justifyContent: 'center'},
  button: {minHeight: SIZES.touchTarget, justifyContent: 'center'},
});
