import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';
import {Column, Row} from '../Flex';
import {IconButton} from '../IconButton';

interface StepperProps {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  detail,
  value,
  min,
  max,
  onChange,
}: StepperProps) {
  return (
    <Row gap={4}>
      <Column flex={1} gap={0}>
        <AppText variant={detail ? 'bodyBold' : 'smallBold'}>{label}</AppText>
        {detail ? (
          <AppText variant="small" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      <IconButton
        icon={Minus}
        label={`${label}: one fewer`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="title"
        isCentered
        isTabular
        aria-live="polite"
        style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={`${label}: one more`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {minWidth: 44},
});
