import {z} from 'zod';

// Password lengths are in Unicode code points.
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

const MAX_EMAIL_LENGTH = 254;
const MAX_LANGUAGE_TAG_LENGTH = 35;
const RESET_CODE_PATTERN = new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`);

// NFKC maps the full-width characters of a CJK keyboard to ASCII. The pattern
// excludes every character that separates recipients in a mail header.
const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(
    z
      .email({pattern: z.regexes.html5Email})
      .regex(/@.+\./, 'Expected a domain with a dot'),
  );

const currentPasswordSchema = z
  .string()
  .normalize('NFC')
  .min(1)
  .max(MAX_PASSWORD_LENGTH);

const newPasswordSchema = z
  .string()
  .normalize('NFC')
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

const resetCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(RESET_CODE_PATTERN, `Expected ${RESET_CODE_LENGTH} digits`);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const resetRequestSchema = z.object({
  email: emailSchema,
  language: z.string().max(MAX_LANGUAGE_TAG_LENGTH).optional(),
});

export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  password: newPasswordSchema,
});

export const accountDeletionSchema = z.object({
  password: currentPasswordSchema,
});

export const sessionSchema = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
  email: z.string(),
});
