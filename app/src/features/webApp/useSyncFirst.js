import { formatDate } from '@store-staff/core/dates';
import { AppError } from '@store-staff/core/errors';
import { t } from '@store-staff/core/language';
import { useMutation } from '@tanstack/react-query';
import { isSynced, refusalOf } from '@/features/drafts/logic/draft';
import { storedDraftsFor } from '@/features/drafts/sync';
import { currentScope, useSessionStore } from '@/session/store';

const syncStore = async ({ id }) => {
  const storedDrafts = storedDraftsFor({ ...currentScope(), storeId: id });
  await storedDrafts.syncAll();
  // No wait would sync a refused draft.
  const left = Object.values(storedDrafts.store.getState().byKey).find(
    ({ draft }) => !isSynced(draft) && !refusalOf(draft),
  );
  if (left)
    throw new AppError('no_connection', {
      message: () =>
        t('Your report for {date} has not synced. Try again once it has.', {
          date: formatDate(left.date, 'long'),
        }),
    });
};

/** A mutation that syncs the drafts of all the user's stores and then runs `step`, or fails naming one that is left. */
export const useSyncFirst = (step) =>
  useMutation({
    mutationFn: () => Promise.all(useSessionStore.getState().user.stores.map(syncStore)).then(step),
  });
