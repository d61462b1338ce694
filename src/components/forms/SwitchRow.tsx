import {Switch} from 'react-native-paper';
import {useAppTheme} from '../../constants/theme';
import {ListRow} from '../ListRow';
import type {ListRowProps} from '../ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'leading'
> {
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  const {colors} = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          color={colors.primary}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
