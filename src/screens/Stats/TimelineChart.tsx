import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
// The package's root also imports a native gradient package.
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import {AppText} from '../../components/AppText';
import {useAppTheme} from '../../constants/theme';
import {TEXT_VARIANTS} from '../../constants/typography';
import type {Timeline} from '../../domain/statsTimeline';
import {formatCount} from '../../utils/formatNumber';
import {
  formatIntervalStart,
  getCountAxis,
  getLabelIndices,
} from './timelineLabels';

const PLOT_HEIGHT = 112;
/** Room for the peak's marker and label at the edges of the plot. */
const PLOT_INSET = 18;
const CHARACTER_WIDTH = 8;
const LABEL_WIDTH = 80;
const MARKER_SIZE = 12;

export function TimelineChart({
  timeline,
  timeZone,
}: {
  timeline: Timeline;
  timeZone: string;
}) {
  const {colors} = useAppTheme();
  const [width, setWidth] = useState(0);
  const {intervals, busiestIndex} = timeline;
  const labels = intervals.map((_, index) =>
    formatIntervalStart(timeline, index, timeZone),
  );
  const peakCount = intervals[busiestIndex].arrivalCount;
  const {step, sectionCount} = getCountAxis(peakCount);
  const maxValue = step * sectionCount;

  const axisWidth = CHARACTER_WIDTH * (formatCount(maxValue).length + 1);
  const lineWidth = width - axisWidth - 2 * PLOT_INSET;
  const spacing = lineWidth / (intervals.length - 1);
  const getX = (index: number) => axisWidth + PLOT_INSET + index * spacing;
  const peakY = PLOT_INSET + PLOT_HEIGHT * (1 - peakCount / maxValue);
  const maxLabelCount = Math.max(
    Math.floor(lineWidth / (CHARACTER_WIDTH * (labels[0].length + 2))) + 1,
    2,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={intervals
        .map(({arrivalCount}, index) => `${labels[index]}: ${arrivalCount}`)
        .join(', ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      {width > 0 && (
        <>
          <LineChart
            areaChart
            disableScroll
            hideDataPoints
            allowFontScaling={false}
            data={intervals.map(interval => ({value: interval.arrivalCount}))}
            width={width - axisWidth}
            height={PLOT_HEIGHT}
            spacing={spacing}
            initialSpacing={PLOT_INSET}
            endSpacing={0}
            maxValue={maxValue}
            noOfSections={sectionCount}
            thickness={3}
            color={colors.primary}
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.45}
            endOpacity={0.03}
            rulesType="solid"
            rulesColor={colors.outline}
            xAxisColor={colors.outline}
            yAxisThickness={0}
            yAxisExtraHeight={PLOT_INSET}
            yAxisLabelWidth={axisWidth}
            yAxisTextStyle={[
              TEXT_VARIANTS.caption,
              {color: colors.textSecondary},
            ]}
            formatYLabel={label => formatCount(Number(label))}
          />
          <View style={[styles.anchor, {left: getX(busiestIndex), top: peakY}]}>
            <AppText
              variant="captionBold"
              allowFontScaling={false}
              style={styles.peakLabel}>
              {formatCount(peakCount)}
            </AppText>
            <View
              style={[
                styles.marker,
                {borderColor: colors.primary, backgroundColor: colors.surface},
              ]}
            />
          </View>
          {getLabelIndices(intervals.length, maxLabelCount).map(index => (
            <View
              key={index}
              style={[styles.anchor, styles.timeLabel, {left: getX(index)}]}>
              <AppText
                variant="caption"
                color="textSecondary"
                allowFontScaling={false}>
                {labels[index]}
              </AppText>
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: PLOT_INSET + PLOT_HEIGHT + 26,
    pointerEvents: 'none',
  },
  // Centres its children on its `left`.
  anchor: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  timeLabel: {bottom: 0},
  peakLabel: {
    marginTop: -(TEXT_VARIANTS.captionBold.lineHeight + 2 + MARKER_SIZE / 2),
    marginBottom: 2,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
