import { t } from '@store-staff/core/language';

const roleChanged = ({ actor, name, isOwn, to }) => {
  if (to === 'manager') return t('{actor} changed {name}’s role from staff to manager', { actor, name });
  return isOwn
    ? t('{actor} changed their own role from manager to staff', { actor })
    : t('{actor} changed {name}’s role from manager to staff', { actor, name });
};

/** The audit trail's actions that concern someone's place in the store. */
export const STAFF_ACTIONS = {
  role_changed: ['swap-horizontal-outline', 'info', roleChanged],
  staff_joined: [
    'person-add-outline',
    'info',
    ({ actor, role }) =>
      role === 'manager'
        ? t('{actor} joined the store as manager', { actor })
        : t('{actor} joined the store as staff', { actor }),
  ],
  staff_deactivated: [
    'person-remove-outline',
    'waiting',
    ({ actor, name, isOwn }) =>
      isOwn
        ? t('{actor} deactivated their own account', { actor })
        : t('{actor} deactivated {name}’s account', { actor, name }),
  ],
  staff_reactivated: [
    'person-add-outline',
    'info',
    ({ actor, name }) => t('{actor} reactivated {name}’s account', { actor, name }),
  ],
  staff_removed: [
    'person-remove-outline',
    'waiting',
    ({ actor, name }) => t('{actor} removed {name} from the store', { actor, name }),
  ],
  staff_renamed: [
    'pencil',
    'info',
    ({ actor, name, isOwn }) =>
      isOwn
        ? t('{actor} corrected their own name', { actor })
        : t('{actor} corrected {name}’s name', { actor, name }),
  ],
  reset_code_issued: [
    'key-outline',
    'waiting',
    ({ actor, name }) => t('{actor} issued a password reset code for {name}', { actor, name }),
  ],
  staff_reviewed: [
    'people-outline',
    'good',
    ({ actor }) => t('{actor} confirmed the staff list after a restore', { actor }),
  ],
  staff_erased: [
    'trash-outline',
    'waiting',
    ({ actor, name, isOwn }) =>
      isOwn
        ? t('{actor} erased their own personal data', { actor })
        : t('{actor} erased {name}’s personal data', { actor, name }),
  ],
};
