import {TextField} from './TextField';
import type {TextFieldProps} from './TextField';

/** A field for a join code or a reset code. */
export function CodeField(props: TextFieldProps) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...props}
    />
  );
}
