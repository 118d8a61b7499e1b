import { t } from '@store-staff/core/language';
import { RESET_NOTICE_DAYS } from '@store-staff/core/limits';

/** What a manager may do about this person, as the server's `can…` flags allow. */
export const actionsFor = ({
  displayName,
  role,
  active,
  deletionDueDate,
  canResetPassword,
  canChange,
  canRemove,
  canErase,
}) =>
  [
    canResetPassword &&
      active && {
        title: t('Reset password'),
        question: t('Show a reset code?'),
        confirmLabel: t('Show code'),
        hint: t('Shows a code for their phone'),
        icon: 'qr-code-outline',
        effect: t(
          'With it, {displayName} chooses a new password. For {resetNoticeDays} days their Profile says that you issued it.',
          { displayName, resetNoticeDays: RESET_NOTICE_DAYS },
        ),
        request: { action: 'resetCode' },
      },
    canChange &&
      role === 'staff' && {
        title: t('Make manager'),
        question: t('Make manager?'),
        icon: 'key-outline',
        effect: t(
          '{displayName} will be able to approve cashouts, issue vouchers, lock days and manage staff.',
          { displayName },
        ),
        request: { action: 'change', changes: { role: 'manager' } },
      },
    canChange &&
      role === 'manager' && {
        title: t('Make staff'),
        question: t('Make staff?'),
        icon: 'person-outline',
        effect: t('{displayName} will lose Manage and the store report.', { displayName }),
        request: { action: 'change', changes: { role: 'staff' } },
      },
    canChange &&
      !active && {
        title: t('Reactivate'),
        question: t('Reactivate?'),
        icon: 'play-circle-outline',
        effect: t('{displayName} will be able to sign in and pay cashouts here again.', { displayName }),
        request: { action: 'change', changes: { active: true } },
      },
    canChange &&
      active && {
        title: t('Deactivate'),
        question: t('Deactivate?'),
        hint: t('Ends their access and keeps their records'),
        icon: 'pause-circle-outline',
        isDestructive: true,
        effect: t(
          '{displayName} will lose this store at once, and cannot finish an open shift report. Their records stay.',
          { displayName },
        ),
        request: { action: 'change', changes: { active: false } },
      },
    canRemove && {
      title: t('Remove'),
      question: t('Remove?'),
      hint: t('They have no records in this store'),
      icon: 'person-remove-outline',
      isDestructive: true,
      effect: deletionDueDate
        ? t(
            '{displayName} will leave this store, and their details will be erased in every store, as they asked. This cannot be undone.',
            { displayName },
          )
        : t('{displayName} will leave this store, and would need a new invitation to come back.', {
            displayName,
          }),
      request: { action: 'remove' },
    },
    canErase && {
      title: t('Erase'),
      question: t('Erase?'),
      hint: t('Deletes their personal details for good'),
      icon: 'trash-outline',
      isDestructive: true,
      effect: t(
        '{displayName}’s name, e-mail, phone, address and photo will be deleted in every store. Their records stay, under “Former staff”. This cannot be undone.',
        { displayName },
      ),
      request: { action: 'erase' },
    },
  ].filter(Boolean);
