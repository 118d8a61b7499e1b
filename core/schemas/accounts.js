import * as z from 'zod';
import { readCodeLink } from '../codeLinks.js';
import { saying } from '../language.js';
import { MAX_ADDRESS_LENGTH, PASSWORD_LENGTH } from '../limits.js';
import {
  body,
  email,
  flag,
  id,
  name,
  newPassword,
  optionalText,
  phoneAsTyped,
  requiredLine,
  role,
  timezone,
} from './fields.js';

const code = z
  .string(saying('Enter the code'))
  .overwrite((typed) => readCodeLink(typed)?.code ?? typed)
  .pipe(requiredLine(saying('Enter the code'), 100));
const currentPassword = z
  .string(saying('Enter your password'))
  .min(1, saying('Enter your password'))
  .max(PASSWORD_LENGTH.max, saying('This is longer than any password'));

export const setupSchema = body({
  code,
  storeName: name,
  timezone,
  displayName: name,
  email,
  password: newPassword,
});

export const signInSchema = body({ email, password: currentPassword });

export const refreshSchema = body({
  refreshToken: requiredLine(saying('Send the refresh token'), 200),
  userId: id.nullish(),
});

export const inviteCodeSchema = body({ code });

/** Accepting as someone new. An e-mail that has an account needs only `joinStoreSchema`. */
export const acceptInviteSchema = body({ code, displayName: name, password: newPassword });

export const joinStoreSchema = body({
  code,
  displayName: z.string(saying('Enter a name')).optional(),
  password: currentPassword,
});

export const forgotPasswordSchema = body({ email });

export const resetPasswordSchema = body({ code, password: newPassword });

export const changePasswordSchema = body({ currentPassword, password: newPassword });

export const profileSchema = body({
  phone: optionalText(40).pipe(phoneAsTyped.nullish()),
  address: optionalText(MAX_ADDRESS_LENGTH),
});

/** An `id` of the caller's choosing makes adding a store safe to repeat. */
export const storeSchema = body({ id: id.optional(), name, timezone });

export const storeNameSchema = body({ name });

export const inviteSchema = body({ email, role });

export const staffChangeSchema = body({
  displayName: name.optional(),
  role: role.optional(),
  active: flag.optional(),
});
