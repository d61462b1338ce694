import {TextField} from './TextField';
import type {TextFieldProps} from './TextField';

export function EmailField(props: Partial<TextFieldProps>) {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
