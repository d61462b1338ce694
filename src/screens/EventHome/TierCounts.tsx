import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Flex';
import {TierMark} from '../../components/TierMark';
import {Touchable} from '../../components/Touchable';
import {SIZES} from '../../constants/layout';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';

const MAX_TIERS_IN_ONE_ROW = 4;
const MIN_ONE_ROW_WIDTH = 270;
/** From five digits on, a count needs a wider column or smaller type. */
export const MIN_WIDE_COUNT = 10_000;

export function TierCounts({view: {details, counts}}: {view: EventView}) {
  const navigation = useNavigation();
  const [isNarrow, handleLayout] = useIsNarrowLayout(MIN_ONE_ROW_WIDTH);
  const hasTwoColumns = isNarrow || counts.listedCount >= MIN_WIDE_COUNT;
  const isGrid = hasTwoColumns || details.tiers.length > MAX_TIERS_IN_ONE_ROW;
  return (
    <View
      onLayout={handleLayout}
      style={[styles.tiers, !isGrid && styles.singleRow]}>
      {details.tiers.map(tier => {
        const {arrivedCount, listedCount} = counts.byTier[tier.id];
        return (
          <Touchable
            key={tier.id}
            aria-label={`${tier.name}: ${arrivedCount} of ${listedCount} in`}
            onPress={() =>
              navigation.navigate('GuestList', {
                eventId: details.event.id,
                tierId: tier.id,
              })
            }
            style={[
              styles.tier,
              isGrid && styles.gridCell,
              hasTwoColumns && styles.wideCell,
            ]}>
            <Row gap={5}>
              <TierMark tier={tier} />
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}>
                {tier.name}
              </AppText>
            </Row>
            <AppText variant={isGrid ? 'bodyBold' : 'title'} isTabular>
              {formatCount(arrivedCount)}
              <AppText
                variant="caption"
                color="textSecondary">{` /${formatCount(listedCount)}`}</AppText>
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiers: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 8},
  singleRow: {justifyContent: 'space-between', columnGap: 4},
  tier: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    maxWidth: '48%',
    gap: 2,
  },
  gridCell: {width: '33.3%', paddingRight: 8},
  wideCell: {width: '50%'},
});
