import {StyleSheet} from 'react-native';
import {AlertsButton} from '../../components/AlertsButton';
import {AppText} from '../../components/AppText';
import {BackButton} from '../../components/BackButton';
import {Cover} from '../../components/Cover';
import {Column, Row} from '../../components/Flex';
import {useHeaderStyle} from '../../components/ScreenHeader';
import type {EventDetails} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {formatSchedule} from '../../utils/formatTime';
import {EventMenu} from './EventMenu';

/** How far the capacity card reaches over the cover. */
const CARD_OVERLAP = 32;
/** A longer name in headline type would push the count off a small screen. */
const MAX_HEADLINE_LENGTH = 32;

export function EventHeader({details}: {details: EventDetails}) {
  const {event} = details;
  return (
    <Cover event={event} style={styles.cover}>
      <Column gap={22} style={useHeaderStyle()}>
        <Row isSpread>
          <BackButton variant="cover" />
          <Row gap={8}>
            <AlertsButton variant="cover" />
            <EventMenu details={details} />
          </Row>
        </Row>
        <Column gap={0}>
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
      </Column>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: {paddingBottom: CARD_OVERLAP + 8, marginBottom: -CARD_OVERLAP},
});
