import * as v from 'valibot';

const CODE_LENGTH = 8;

/** A join code or a reset code, however it was typed or pasted. */
export const typedCodeSchema = v.pipe(
  v.string(),
  v.transform(text => text.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase()),
  v.nonEmpty('Enter the code'),
  v.length(CODE_LENGTH, `The code has ${CODE_LENGTH} letters and digits`),
);

/** "ACDE 3467". */
export function formatTypedCode(code: string) {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
