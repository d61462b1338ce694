import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Dot} from '../../components/Dot';
import {Column, Row} from '../../components/Flex';
import {ProgressBar} from '../../components/ProgressBar';
import {useAppTheme} from '../../constants/theme';
import {listFailedGuests} from '../../domain/invitationMail';
import type {GuestsByMailStatus} from '../../domain/invitationMail';
import {formatCount} from '../../utils/formatNumber';

export function MailingSummary({
  listName,
  groups,
}: {
  listName: string;
  groups: GuestsByMailStatus;
}) {
  const {colors} = useAppTheme();
  const segments = [
    {key: 'sent', value: groups.sent.length, color: colors.success},
    {
      key: 'failed',
      value: listFailedGuests(groups).length,
      color: colors.error,
    },
    {key: 'sending', value: groups.queued.length, color: colors.primary},
  ];
  const legend = [
    ...segments,
    {
      key: 'not sent yet',
      value: groups.unsent.length,
      color: colors.textSecondary,
    },
  ];
  const addressCount = legend.reduce((total, {value}) => total + value, 0);
  return (
    <Card>
      <Column gap={0}>
        <AppText variant="smallBold" color="textSecondary" numberOfLines={2}>
          {listName}
        </AppText>
        <AppText variant="headline" isTabular>
          {formatCount(groups.sent.length)} of {formatCount(addressCount)} sent
        </AppText>
      </Column>
      <ProgressBar
        label="Invitations sent"
        value={groups.sent.length}
        max={addressCount}
        segments={segments}
        height={12}
      />
      <Row style={styles.legend}>
        {legend
          .filter(({value}) => value > 0)
          .map(({key, value, color}) => (
            <Row key={key} gap={6}>
              <Dot color={color} />
              <AppText variant="caption" color="textSecondary" isTabular>
                {formatCount(value)} {key}
              </AppText>
            </Row>
          ))}
      </Row>
      {groups.queued.length > 0 && (
        <AppText variant="small" color="textSecondary">
          Sending continues if you leave this screen.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {flexWrap: 'wrap', rowGap: 4},
});
