import {useId} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {COVER_PALETTES, getCoverPalette} from '../constants/colors';
import {useAppTheme} from '../constants/theme';
import {useServices} from '../context/services';
import type {Event} from '../types/entities';

const RINGS = [
  {r: 52, strokeWidth: 22, opacity: 0.88},
  {r: 93, strokeWidth: 18, opacity: 0.7},
  {r: 134, strokeWidth: 14, opacity: 0.5},
  {r: 175, strokeWidth: 10, opacity: 0.32},
  {r: 216, strokeWidth: 6, opacity: 0.18},
];

interface CoverProps extends ViewProps {
  /** Without an event, the cover has the brand's palette. */
  event?: Pick<Event, 'id' | 'cover_id'>;
  /** Fades the rings, for a thumbnail whose text lies across them. */
  isSubdued?: boolean;
}

/** A container on the event's photo. The drawing shows until the photo has loaded. */
export function Cover({
  event,
  isSubdued,
  style,
  children,
  ...viewProps
}: CoverProps) {
  const {serverUrl} = useServices();
  const palette = event ? getCoverPalette(event.id) : COVER_PALETTES[0];
  const gradientId = useId();
  return (
    <View
      {...viewProps}
      style={[styles.cover, {backgroundColor: palette.start}, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 400 220"
          preserveAspectRatio="xMaxYMin slice">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
              <Stop offset="0" stopColor={palette.start} />
              <Stop offset="1" stopColor={palette.end} />
            </LinearGradient>
          </Defs>
          <Rect width={400} height={220} fill={`url(#${gradientId})`} />
          {RINGS.map(ring => (
            <Circle
              key={ring.r}
              {...ring}
              strokeOpacity={isSubdued ? 0.4 : 1}
              cx={340}
              cy={-10}
              fill="none"
              stroke={palette.rings}
            />
          ))}
        </Svg>
        {event?.cover_id && (
          <CoverPhoto uri={`${serverUrl}/covers/${event.cover_id}`} />
        )}
      </View>
      {children}
    </View>
  );
}

function CoverPhoto({uri}: {uri: string}) {
  const {colors} = useAppTheme();
  return (
    <>
      <Image
        source={{uri}}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
      <CoverScrim
        color={colors.coverScrim}
        topOpacity={0.35}
        bottomOpacity={0.8}
      />
    </>
  );
}

interface CoverScrimProps {
  color: string;
  topOpacity: number;
  bottomOpacity: number;
}

/** Keeps white text readable on any picture. */
export function CoverScrim({
  color,
  topOpacity,
  bottomOpacity,
}: CoverScrimProps) {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={topOpacity} />
          <Stop offset="1" stopColor={color} stopOpacity={bottomOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  cover: {overflow: 'hidden'},
});
