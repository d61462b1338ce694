import * as v from 'valibot';

const MAX_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 8;
/** bcrypt reads no more than this. */
const MAX_PASSWORD_BYTES = 72;

/** Counts code points, as the server does; `length` counts an emoji twice. */
function countCharacters(text: string) {
  return [...text].length;
}

export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Use at most ${maxLength} characters`,
    ),
  );
}

export const nameSchema = v.pipe(
  createTextSchema(MAX_NAME_LENGTH),
  v.nonEmpty('Enter a name'),
);

export const emailSchema = v.pipe(
  createTextSchema(254),
  v.nonEmpty('Enter an email address'),
  v.regex(
    /^[^\s@,;<>()]+@[^\s@,;<>().]+(\.[^\s@,;<>().]+)+$/,
    'That doesn’t look like an email address',
  ),
);

const passwordTextSchema = v.pipe(
  v.string(),
  v.maxBytes(
    MAX_PASSWORD_BYTES,
    `That’s too long. A password has up to ${MAX_PASSWORD_BYTES} letters, or fewer with accents or emoji`,
  ),
);

export const passwordSchema = v.pipe(
  passwordTextSchema,
  v.nonEmpty('Enter your password'),
);

export const newPasswordSchema = v.pipe(
  passwordTextSchema,
  v.check(
    password => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
);
