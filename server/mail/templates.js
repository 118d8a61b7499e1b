import { INVITATION_DAYS, RESET_CODE_MINUTES } from '#core/limits';
import { roleLabels } from '#core/messages';

// Plain text that names nobody but its recipient, so erasing a person leaves nothing in others' mail.
const paragraphs = (...parts) => `${parts.filter(Boolean).join('\n\n')}\n`;

export const invitationMail = ({ email, storeName, role, code, link }) => ({
  to: email,
  subject: `Join ${storeName} on Store Staff`,
  text: paragraphs(
    `You are invited to ${storeName}. Your role: ${roleLabels[role]}.`,
    link && `Open this link to join:\n${link}`,
    `In the Store Staff app, your invitation code is:\n${code}`,
    `It works once, within ${INVITATION_DAYS} days.`,
  ),
});

export const passwordResetMail = ({ email, code, link }) => ({
  to: email,
  subject: 'Reset your Store Staff password',
  text: paragraphs(
    link && `Open this link to choose a new password:\n${link}`,
    `In the Store Staff app, your reset code is:\n${code}`,
    `It works once, within ${RESET_CODE_MINUTES} minutes.\nIf you did not ask for it, ignore this message.`,
  ),
});
