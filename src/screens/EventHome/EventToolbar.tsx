import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {AlertsButton} from '../../components/AlertsButton';
import {AppText} from '../../components/AppText';
import {BackButton} from '../../components/BackButton';
import {Row} from '../../components/Flex';
import {useHeaderStyle} from '../../components/ScreenHeader';
import {getCoverPalette} from '../../constants/colors';
import type {EventDetails} from '../../types/entities';
import {EventMenu} from './EventMenu';

/** Scroll offsets over which the cover's name reaches the toolbar, then passes under it. */
const BACKGROUND_FADE_RANGE = [0, 24];
const TITLE_FADE_RANGE = [24, 44];

interface EventToolbarProps {
  details: EventDetails;
  scrollOffset: SharedValue<number>;
}

/** Keeps the buttons in view, and the status bar on a dark colour, while the cover scrolls. */
export function EventToolbar({details, scrollOffset}: EventToolbarProps) {
  const backgroundColor = getCoverPalette(details.event.id).start;
  const backgroundStyle = useFadeInStyle(scrollOffset, BACKGROUND_FADE_RANGE);
  const titleStyle = useFadeInStyle(scrollOffset, TITLE_FADE_RANGE);
  return (
    <View style={styles.toolbar}>
      <Animated.View
        style={[StyleSheet.absoluteFill, {backgroundColor}, backgroundStyle]}
      />
      <Row gap={8} style={useHeaderStyle()}>
        <BackButton variant="cover" />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <AppText variant="heading" color="onCover" numberOfLines={1}>
            {details.event.name}
          </AppText>
        </Animated.View>
        <AlertsButton variant="cover" />
        <EventMenu details={details} />
      </Row>
    </View>
  );
}

function useFadeInStyle(
  scrollOffset: SharedValue<number>,
  offsetRange: number[],
) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), offsetRange, [0, 1], 'clamp'),
  }));
}

const styles = StyleSheet.create({
  toolbar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  title: {flex: 1, marginLeft: 4},
});
