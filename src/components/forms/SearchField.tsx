import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {FieldButton} from './FieldButton';
import {TextField} from './TextField';
import type {TextFieldProps} from './TextField';

export function SearchField(
  props: TextFieldProps & {value: string; onChangeText(text: string): void},
) {
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <FieldButton
            icon={X}
            label="Clear"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
