import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import {ProgressBar} from '../../components/ProgressBar';
import {useAppTheme} from '../../constants/theme';
import type {GuestList} from '../../types/entities';
import type {Attendance} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';

/** Without `list`, the counts are those of every list. */
export function ListSummary({
  list,
  listedCount,
  arrivedCount,
}: Attendance & {list?: GuestList}) {
  const {colors} = useAppTheme();
  const capacity = list?.capacity ?? null;

  return (
    <Card style={styles.card}>
      <Row isSpread gap={8} style={styles.counts}>
        <AppText variant="title" isTabular>
          {formatCount(listedCount)}
          {capacity !== null && `/${formatCount(capacity)}`}
          <AppText variant="small" color="textSecondary">
            {list ? ' on\u00A0the\u00A0list' : ' listed'}
          </AppText>
        </AppText>
        <AppText
          variant="smallBold"
          color={arrivedCount > 0 ? 'success' : 'textSecondary'}
          isTabular>
          {`${formatCount(arrivedCount)} in`}
        </AppText>
      </Row>
      {capacity === null ? (
        <ProgressBar
          label="Checked in"
          value={arrivedCount}
          max={listedCount}
          color={colors.success}
        />
      ) : (
        <ProgressBar label="Listed" value={listedCount} max={capacity} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  counts: {flexWrap: 'wrap', rowGap: 0},
});
