import { z } from 'zod';
import { id, optionalText, text, textLength } from './fields';
import { limits } from './limits';
import { notificationKind } from './notifications';
import { flag, problem } from './problem';
import { plain } from './typing';

const MAX_EMAIL = 254;
const MAX_PHONE = 40;
export const RESET_CODE_DIGITS = 6;

export const role = z.enum(['customer', 'staff', 'admin']);
export type Role = z.infer<typeof role>;

export const locale = z.enum(['th', 'en']);
export type Locale = z.infer<typeof locale>;

export const user = z.object({
  id,
  role,
  displayName: z.string(),
  email: z.string().nullable(),
  /** E.164, such as +66812345678. */
  phone: z.string().nullable(),
  locale,
  mustChangePassword: z.boolean(),
  active: z.boolean(),
  pushTokens: z.array(z.string()),
  /** The kinds of notice that send no push, e-mail or reminder. They still reach the inbox. */
  mutedKinds: z.array(notificationKind),
  createdAt: z.string(),
});
export type User = z.infer<typeof user>;

/** Who does something, as the rules and the history need to know them. */
export type Actor = Pick<User, 'id' | 'role' | 'displayName'>;

export const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const issuedPassword = z.object({ user, temporaryPassword: z.string().nullable() });
export type IssuedPassword = z.infer<typeof issuedPassword>;

const email = optionalText(MAX_EMAIL)
  .transform((value) => value && plain(value).toLowerCase())
  .superRefine((value, context) => {
    if (value && !z.regexes.email.test(value)) flag(context, problem('bad_email'));
  })
  .optional();

/** As typed. The server, which holds the numbering plans, turns it into E.164 or refuses it. */
const phone = optionalText(MAX_PHONE);

const accountId = text(1, MAX_EMAIL);
const password = z.string().min(1).max(limits.passwordMax);

const newPassword = z
  .string()
  .max(limits.passwordMax)
  .superRefine((value, context) => {
    const strong = textLength(value) >= limits.passwordMin && /\p{L}/u.test(value) && /\p{Nd}/u.test(value);
    if (!strong) flag(context, problem('weak_password', { min: limits.passwordMin }));
  });

export const signInInput = z.object({ accountId, password });
export const refreshInput = z.object({ refreshToken: text(1, limits.note) });
export const passwordInput = z.object({ currentPassword: password, newPassword }).superRefine((input, context) => {
  if (input.newPassword === input.currentPassword) flag(context, problem('same_password'), ['newPassword']);
});
export const forgotInput = z.object({ accountId });
export const resetInput = z.object({
  accountId,
  code: text(1, limits.name).transform((typed) => plain(typed).replace(/[\s-]/g, '')),
  newPassword,
});

const displayName = text(1, limits.name);

export const newUser = z
  .object({ id: id.optional(), role, displayName, email, phone, locale: locale.default('th') })
  .superRefine((input, context) => {
    if (!input.email && !input.phone) flag(context, problem('contact_required'), ['email']);
  });
export type NewUser = z.infer<typeof newUser>;

/** What an admin may change. A role stays, since the history and the memberships rest on it. */
export const userChange = z.object({ displayName, email, phone, locale, active: z.boolean() }).partial();
export type UserChange = z.infer<typeof userChange>;

/** What works offline: it is queued like any other write. */
export const preferences = z
  .object({ locale, mutedKinds: z.array(notificationKind).max(notificationKind.options.length) })
  .partial();
export type Preferences = z.infer<typeof preferences>;

/** Changing the e-mail or phone, which are sign-in IDs, needs `currentPassword`. */
export const profileChange = preferences.extend({ displayName, email, phone, currentPassword: password }).partial();
