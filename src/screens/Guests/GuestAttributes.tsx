import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {TierBadge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {Row} from '../../components/Flex';
import {SIZES} from '../../constants/layout';
import {findList, getTier} from '../../domain/eventDetails';
import type {EventDetails, Guest} from '../../types/entities';

/** A guest's tier, list and plus-ones, for a member who cannot change them. */
export function GuestAttributes({
  details,
  guest,
}: {
  details: EventDetails;
  guest: Guest;
}) {
  return (
    <RowGroup>
      <AttributeRow label="Tier">
        <TierBadge tier={getTier(details, guest.tier_id)} />
      </AttributeRow>
      <AttributeRow label="List">
        <AppText variant="bodyBold" numberOfLines={1}>
          {findList(details, guest.list_id)?.name}
        </AppText>
      </AttributeRow>
      <AttributeRow label="Plus-ones">
        <AppText variant="bodyBold">{guest.plus_ones}</AppText>
      </AttributeRow>
    </RowGroup>
  );
}

function AttributeRow({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <Row isSpread style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: SIZES.field},
  label: {flexShrink: 0},
});
