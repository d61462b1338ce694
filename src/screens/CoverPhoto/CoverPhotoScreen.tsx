import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Cover} from '../../components/Cover';
import {EventGate} from '../../components/EventGate';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {RADII, SPACING} from '../../constants/layout';
import type {ScreenProps} from '../../navigation/routes';
import type {Event} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {formatSchedule} from '../../utils/formatTime';
import {useCoverActions} from './useCoverActions';

export function CoverPhotoScreen({route}: ScreenProps<'CoverPhoto'>) {
  return (
    <EventGate
      eventId={route.params.eventId}
      title="Cover photo"
      permission="edit_event">
      {view => <CoverEditor event={view.details.event} />}
    </EventGate>
  );
}

function CoverEditor({event}: {event: Event}) {
  const actions = useCoverActions(event.id);
  const hasPhoto = event.cover_id !== null;
  return (
    <Screen
      title="Cover photo"
      headerAction={
        hasPhoto && (
          <IconButton
            icon={Trash}
            label="Remove photo"
            isDisabled={actions.isUploading || actions.isRemoving}
            onPress={actions.removePhoto}
          />
        )
      }
      footer={
        <Button
          label={hasPhoto ? 'Replace photo' : 'Choose a photo'}
          icon={ImagePlus}
          flex={1}
          isBusy={actions.isUploading}
          isDisabled={actions.isRemoving}
          onPress={actions.choosePhoto}
        />
      }>
      <OfflineNotice action="Changing the cover" />
      <Cover event={event} style={styles.cover}>
        <AppText variant="headline" color="onCover" numberOfLines={2}>
          {event.name}
        </AppText>
        <AppText variant="small" color="onCover" numberOfLines={1}>
          {joinDetails(formatSchedule(event), event.venue)}
        </AppText>
      </Cover>
      {actions.errorMessage ? (
        <Notice tone="error" message={actions.errorMessage} />
      ) : null}
      <AppText color="textSecondary">
        Your team sees the cover on Events and at the top of this event. A wide
        photo works best. Its location and camera details aren’t kept.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 220,
    justifyContent: 'flex-end',
    padding: SPACING.cardPadding,
    borderRadius: RADII.cover,
  },
});
