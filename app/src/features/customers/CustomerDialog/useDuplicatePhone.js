import { phoneDigits } from '@store-staff/core/schemas/fields';
import { useState } from 'react';
import { useFindByPhone } from '@/data/customers';

const MOST_OWNERS_NAMED = 3;

/** The warning that others than the customer `id` have a number. It stops the first save of that number only. */
export const useDuplicatePhone = (id) => {
  const findByPhone = useFindByPhone();
  const [checked, setChecked] = useState({ phone: null, owners: [] });
  return {
    ownersOf: (typed) => (phoneDigits.safeParse(typed).data === checked.phone ? checked.owners : []),
    stopsSave: async (phone) => {
      if (phone === undefined || phone === checked.phone) return false;
      const owners = (await findByPhone(phone)).filter((other) => other.id !== id);
      setChecked({ phone, owners: owners.slice(0, MOST_OWNERS_NAMED) });
      return owners.length > 0;
    },
  };
};
