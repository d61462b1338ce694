import {StyleSheet} from 'react-native';
import {SIZES} from '../constants/layout';
import {AppText} from './AppText';
import {Button} from './Button';
import {Row} from './Flex';

interface SectionHeaderProps {
  title: string;
  action?: {label: string; onPress(): void};
}

export function SectionHeader({title, action}: SectionHeaderProps) {
  return (
    <Row isSpread style={styles.header}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {action && (
        <Button
          {...action}
          variant="text"
          layout="compact"
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: SIZES.touchTarget, marginBottom: -8},
  action: {paddingHorizontal: 0},
});
