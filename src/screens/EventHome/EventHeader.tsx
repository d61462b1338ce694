import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Cover} from '../../components/Cover';
import {Column} from '../../components/Flex';
import {useHeaderStyle} from '../../components/ScreenHeader';
import {SIZES} from '../../constants/layout';
import type {Event} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {formatSchedule} from '../../utils/formatTime';

/** How far the capacity card reaches over the cover. */
const CARD_OVERLAP = 32;
/** A longer name in headline type would push the count off a small screen. */
const MAX_HEADLINE_LENGTH = 32;

/** The cover with the event's name. `EventToolbar` overlays its top. */
export function EventHeader({event}: {event: Event}) {
  return (
    <Cover event={event} style={styles.cover}>
      <Column gap={0} style={[useHeaderStyle(), styles.text]}>
        <AppText
          variant={
            event.name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'
          }
          color="onCover"
          role="heading"
          numberOfLines={3}>
          {event.name}
        </AppText>
        <AppText variant="small" color="onCover" numberOfLines={2}>
          {joinDetails(formatSchedule(event), event.venue)}
        </AppText>
      </Column>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: {paddingBottom: CARD_OVERLAP + 8, marginBottom: -CARD_OVERLAP},
  text: {marginTop: SIZES.touchTarget + 22},
});
