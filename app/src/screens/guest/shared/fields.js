import { msg, translated } from '@store-staff/core/language';
import { PASSWORD_LENGTH } from '@store-staff/core/limits';

// Each kind of field with the keypad and autofill hints that it needs.
export const emailField = translated({
  label: msg('E-mail'),
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
});

export const passwordField = translated({
  label: msg('Password'),
  password: true,
  autoComplete: 'current-password',
});

export const newPasswordField = translated({
  label: msg('Password'),
  password: true,
  autoComplete: 'new-password',
  hint: msg('At least {min} characters', { min: PASSWORD_LENGTH.min }),
});

export const nameField = translated({
  label: msg('Your name'),
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
});

export const codeField = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false };
