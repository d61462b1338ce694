import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import type {ResultTone} from '../../components/checkIn/popupContext';
import {Column} from '../../components/Flex';
import {RADII, SPACING} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';

const CORNER_BRACKETS =
  'M3 57V33A30 30 0 0 1 33 3h24M183 3h24a30 30 0 0 1 30 30v24M237 183v24a30 30 0 0 1-30 30h-24M57 237H33a30 30 0 0 1-30-30v-24';

/** Corner brackets in the colour of the result, and a hint while there is none. */
export function Viewfinder({resultTone}: {resultTone: ResultTone | null}) {
  const {colors} = useAppTheme();
  return (
    <Column gap={SPACING.gutter} style={styles.container}>
      <View aria-hidden style={styles.brackets}>
        <Svg width="100%" height="100%" viewBox="0 0 240 240">
          <Path
            d={CORNER_BRACKETS}
            fill="none"
            stroke={colors[resultTone ?? 'primary']}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {!resultTone && (
        <View style={[styles.hint, {backgroundColor: colors.coverControl}]}>
          <AppText variant="bodyBold" color="onCover" isCentered>
            Point at an invitation code
          </AppText>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', paddingTop: '8%'},
  brackets: {width: '68%', maxWidth: 320, aspectRatio: 1},
  // The fill keeps the hint readable over a bright camera image.
  hint: {paddingHorizontal: 14, paddingVertical: 6, borderRadius: RADII.button},
});
