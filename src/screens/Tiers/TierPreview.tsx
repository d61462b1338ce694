import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {TierBadge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import type {Tier} from '../../types/entities';

/** The badge of the check-in pop-up, for the values being edited. */
export function TierPreview({tier}: {tier: Omit<Tier, 'id'>}) {
  return (
    <Card>
      <Row isSpread style={styles.row}>
        <AppText variant="small" color="textSecondary">
          At the door
        </AppText>
        <TierBadge
          isLarge
          tier={{...tier, name: tier.name.trim() || 'Tier name'}}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
});
