/** What a manager may do about this person, as the server's `can…` flags allow. */
export const actionsFor = ({ displayName, role, active, canChange, canRemove, canErase }) =>
  [
    canChange &&
      role === 'staff' && {
        title: 'Make manager',
        icon: 'key-outline',
        effect: `${displayName} will be able to approve cashouts, issue vouchers, lock days and manage staff.`,
        request: { action: 'change', changes: { role: 'manager' } },
      },
    canChange &&
      role === 'manager' && {
        title: 'Make staff',
        icon: 'person-outline',
        effect: `${displayName} will lose Manage and the store report, and their open invitations will lapse.`,
        request: { action: 'change', changes: { role: 'staff' } },
      },
    canChange &&
      !active && {
        title: 'Reactivate',
        icon: 'play-circle-outline',
        effect: `${displayName} will be able to sign in and pay cashouts here again.`,
        request: { action: 'change', changes: { active: true } },
      },
    canChange &&
      active && {
        title: 'Deactivate',
        hint: 'Ends their access and keeps their records',
        icon: 'pause-circle-outline',
        isDestructive: true,
        effect: `${displayName} will lose this store at once, and cannot finish an open shift report. Their records stay.`,
        request: { action: 'change', changes: { active: false } },
      },
    canRemove && {
      title: 'Remove',
      hint: 'They have no records in this store',
      icon: 'person-remove-outline',
      isDestructive: true,
      effect: `${displayName} will leave this store, and would need a new invitation to come back.`,
      request: { action: 'remove' },
    },
    canErase && {
      title: 'Erase',
      hint: 'Deletes their personal details for good',
      icon: 'trash-outline',
      isDestructive: true,
      effect: `${displayName}’s name, e-mail, phone, address and photo will be deleted in every store. Their records stay, under “Former staff”. This cannot be undone.`,
      request: { action: 'erase' },
    },
  ].filter(Boolean);
