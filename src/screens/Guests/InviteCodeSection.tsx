import Copy from 'lucide-react-native/icons/copy';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {GuestQrCode} from '../../components/GuestQrCode';
import {SectionHeader} from '../../components/SectionHeader';
import {useCopyText} from '../../hooks/useCopyText';

const QR_CODE_SIZE = 165;

export function InviteCodeSection({code}: {code: string}) {
  const copyCode = useCopyText(code, 'Invite code copied');

  return (
    <>
      <SectionHeader title="Invite code" />
      <Card style={styles.card}>
        <GuestQrCode code={code} size={QR_CODE_SIZE} />
        <AppText variant="smallBold" isCentered selectable>
          {code}
        </AppText>
        <Button
          label="Copy code"
          icon={Copy}
          variant="secondary"
          layout="compact"
          onPress={copyCode}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center'},
});
