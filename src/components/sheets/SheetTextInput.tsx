import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import type {ComponentType, Ref} from 'react';
import {Keyboard, Platform} from 'react-native';
import type {TextInput, TextInputProps} from 'react-native';

export type InputProps = TextInputProps & {ref?: Ref<TextInput>};

const Input = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * Makes the enclosing sheet rise above the keyboard. The sheet moves only on a
 * keyboard event, and Android emits none when focus moves from another field,
 * so `autoFocus` first closes a keyboard that is already open.
 */
export function SheetTextInput({ref, autoFocus, ...inputProps}: InputProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  const [isFocusDeferred] = useState(
    () => autoFocus && Platform.OS === 'android' && Keyboard.isVisible(),
  );

  useEffect(() => {
    if (!isFocusDeferred) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      subscription.remove();
      inputRef.current?.focus();
    });
    Keyboard.dismiss();
    return () => subscription.remove();
  }, [isFocusDeferred]);

  return (
    <Input
      {...inputProps}
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
    />
  );
}
