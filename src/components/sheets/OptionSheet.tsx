import Check from 'lucide-react-native/icons/check';
import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {RowGroup} from '../Card';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Touchable} from '../Touchable';
import {Sheet} from './Sheet';
import type {SheetProps} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value?: Value;
  onChange(value: Value): void;
}

/** Picks one of a few options, then closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({option, isSelected, onPress}: OptionRowProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={option.label}
        detail={option.detail}
        leading={option.leading}
        trailing={isSelected && <Icon icon={Check} color="primaryText" />}
      />
    </Touchable>
  );
}
