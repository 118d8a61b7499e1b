import { PASSWORD_LENGTH } from '@store-staff/core/limits';

// Each kind of field with the keypad and autofill hints that it needs.
export const emailField = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const passwordField = { label: 'Password', password: true, autoComplete: 'current-password' };

export const newPasswordField = {
  label: 'Password',
  password: true,
  autoComplete: 'new-password',
  hint: `At least ${PASSWORD_LENGTH.min} characters`,
};

export const nameField = {
  label: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
};

export const codeField = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false };
