import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar, IconAvatar} from '../../components/Avatar';
import {TierBadge} from '../../components/Badge';
import {CheckboxMark} from '../../components/CheckboxMark';
import {Column, Row} from '../../components/Flex';
import {GuestName} from '../../components/GuestName';
import {Touchable} from '../../components/Touchable';
import {RSVP_LABELS} from '../../constants/labels';
import {SIZES} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {getTierColors} from '../../constants/tierStyle';
import {findList, getTier} from '../../domain/eventDetails';
import type {Original} from '../../domain/import/duplicates';
import type {ReviewedRow} from '../../domain/import/review';
import type {InvalidRow} from '../../domain/import/rows';
import {buildNewGuest, isRowSelected} from '../../domain/import/selection';
import type {EventDetails} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import type {PreviewState} from './useImportPreview';

/** More than two lines can show. A row's text has no length limit. */
const MAX_SHOWN_TEXT_LENGTH = 200;

export function ProblemRow({row}: {row: InvalidRow}) {
  return (
    <Row accessible style={styles.row}>
      <IconAvatar icon={CircleAlert} tone="error" />
      <Column flex={1} gap={2}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {`Row ${row.rowNumber}: ${row.text.slice(0, MAX_SHOWN_TEXT_LENGTH)}`}
        </AppText>
        <AppText variant="small" color="error">
          {row.cause}
        </AppText>
      </Column>
    </Row>
  );
}

interface GuestPreviewRowProps {
  row: ReviewedRow;
  details: EventDetails;
  preview: PreviewState;
}

/** The guest as they will be added. Pressing the row includes or excludes them. */
export function GuestPreviewRow({row, details, preview}: GuestPreviewRowProps) {
  const theme = useAppTheme();
  const isSelected = isRowSelected(row, preview.choices);
  const {
    tier_id,
    list_id,
    rsvp = 'pending',
    contact,
    note,
  } = buildNewGuest(row, preview.choices);
  const tier = getTier(details, tier_id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => preview.setRowsSelected([row], !isSelected)}>
      <Row style={styles.row}>
        <Avatar
          name={row.guest.name}
          colors={getTierColors(tier.color, theme)}
        />
        <Column flex={1} gap={3}>
          <GuestName
            guest={row.guest}
            variant="bodyBold"
            plusOnesColor="textSecondary"
          />
          <Row gap={6} style={styles.details}>
            <TierBadge tier={tier} />
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {joinDetails(
                row.options.list && findList(details, list_id)?.name,
                rsvp !== 'pending' && RSVP_LABELS[rsvp],
                contact,
              )}
            </AppText>
          </Row>
          {note ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {note}
            </AppText>
          ) : null}
          {row.original && (
            <AppText variant="captionBold" color="warning">
              {joinDetails(
                describeOriginal(row.original, details),
                isSelected ? 'Added anyway' : 'Skipped',
              )}
            </AppText>
          )}
        </Column>
        <CheckboxMark isChecked={isSelected} />
      </Row>
    </Touchable>
  );
}

function describeOriginal(original: Original, details: EventDetails) {
  return 'rowNumber' in original
    ? `Same name as row ${original.rowNumber}`
    : `Already on ${findList(details, original.listId)?.name ?? 'a list'}`;
}

const styles = StyleSheet.create({
  row: {minHeight: SIZES.row, paddingVertical: 10},
  details: {flexWrap: 'wrap', rowGap: 2},
});
