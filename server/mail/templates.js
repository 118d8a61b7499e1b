import { t } from '#core/language';
import { INVITATION_DAYS, RESET_CODE_MINUTES } from '#core/limits';
import { roleLabels } from '#core/messages';

// Plain text that names nobody but its recipient, so erasing a person leaves nothing in others' mail.
const paragraphs = (...parts) => `${parts.filter(Boolean).join('\n\n')}\n`;

export const invitationMail = ({ email, storeName, role, code, link }) => ({
  to: email,
  subject: t('Join {storeName} on Store Staff', { storeName }),
  text: paragraphs(
    t('You are invited to {storeName}. Your role: {role}.', { storeName, role: roleLabels[role] }),
    link && t('Open this link to join:\n{link}', { link }),
    t('In the Store Staff app, your invitation code is:\n{code}', { code }),
    t('It works once, within {invitationDays} days.', { invitationDays: INVITATION_DAYS }),
  ),
});

export const passwordResetMail = ({ email, code, link }) => ({
  to: email,
  subject: t('Reset your Store Staff password'),
  text: paragraphs(
    link && t('Open this link to choose a new password:\n{link}', { link }),
    t('In the Store Staff app, your reset code is:\n{code}', { code }),
    t('It works once, within {resetCodeMinutes} minutes.\nIf you did not ask for it, ignore this message.', {
      resetCodeMinutes: RESET_CODE_MINUTES,
    }),
  ),
});
