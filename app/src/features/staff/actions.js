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
        title: 'Reset password',
        question: 'Show a reset code?',
        confirmLabel: 'Show code',
        hint: 'Shows a code for their phone',
        icon: 'qr-code-outline',
        effect: `With it, ${displayName} chooses a new password. For ${RESET_NOTICE_DAYS} days their Profile says that you issued it.`,
        request: { action: 'resetCode' },
      },
    canChange &&
      role === 'staff' && {
        title: 'Make manager',
        question: 'Make manager?',
        icon: 'key-outline',
        effect: `${displayName} will be able to approve cashouts, issue vouchers, lock days and manage staff.`,
        request: { action: 'change', changes: { role: 'manager' } },
      },
    canChange &&
      role === 'manager' && {
        title: 'Make staff',
        question: 'Make staff?',
        icon: 'person-outline',
        effect: `${displayName} will lose Manage and the store report.`,
        request: { action: 'change', changes: { role: 'staff' } },
      },
    canChange &&
      !active && {
        title: 'Reactivate',
        question: 'Reactivate?',
        icon: 'play-circle-outline',
        effect: `${displayName} will be able to sign in and pay cashouts here again.`,
        request: { action: 'change', changes: { active: true } },
      },
    canChange &&
      active && {
        title: 'Deactivate',
        question: 'Deactivate?',
        hint: 'Ends their access and keeps their records',
        icon: 'pause-circle-outline',
        isDestructive: true,
        effect: `${displayName} will lose this store at once, and cannot finish an open shift report. Their records stay.`,
        request: { action: 'change', changes: { active: false } },
      },
    canRemove && {
      title: 'Remove',
      question: 'Remove?',
      hint: 'They have no records in this store',
      icon: 'person-remove-outline',
      isDestructive: true,
      effect: deletionDueDate
        ? `${displayName} will leave this store, and their details will be erased in every store, as they asked. This cannot be undone.`
        : `${displayName} will leave this store, and would need a new invitation to come back.`,
      request: { action: 'remove' },
    },
    canErase && {
      title: 'Erase',
      question: 'Erase?',
      hint: 'Deletes their personal details for good',
      icon: 'trash-outline',
      isDestructive: true,
      effect: `${displayName}’s name, e-mail, phone, address and photo will be deleted in every store. Their records stay, under “Former staff”. This cannot be undone.`,
      request: { action: 'erase' },
    },
  ].filter(Boolean);
