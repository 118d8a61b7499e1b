import { AppError } from '@store-staff/core/errors';
import { t } from '@store-staff/core/language';
import { MAX_IMPORT_BYTES } from '@store-staff/core/limits';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { pickFile } from '@/device/pickFile';
import { useStoreApi } from './storeScope';

// Megabytes may have to go up a slow line.
const IMPORT_TIMEOUT_MS = 3 * 60 * 1000;
const PROGRESS_EVERY_MS = 400;

const sendList = (api, { bytes }, config) =>
  api.post('/customers/import', bytes, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: IMPORT_TIMEOUT_MS,
    ...config,
  });

/** Resolves to the file that the user chooses, or to null. */
export const chooseList = async () => {
  const file = await pickFile(MAX_IMPORT_BYTES).catch(() => {
    throw new AppError('invalid', {
      message: t('This file could not be opened. Download it, then choose it again'),
    });
  });
  if (file && !file.bytes) {
    const megabytes = MAX_IMPORT_BYTES / 1024 ** 2;
    throw new AppError('too_large', {
      message: t(
        'This file is over {megabytes} MB. Remove the other columns, or split it into smaller files',
        { megabytes },
      ),
    });
  }
  return file;
};

/**
 * Takes a file. With `preview` it adds nobody. Meanwhile `sentShare` is how much of the file has left, and
 * `addedCount` by how many the store's customers have grown.
 */
export const useSendList = ({ preview }) => {
  const api = useStoreApi();
  const [{ sentShare, countBefore }, setProgress] = useState({ sentShare: 0 });
  const readCount = async () => (await api.get('/customers/count')).count;

  const sending = useMutation({
    gcTime: 0,
    onMutate: () => setProgress({ sentShare: 0 }),
    mutationFn: async (file) => {
      const before = preview ? undefined : await readCount();
      const onUploadProgress = ({ progress = 0 }) =>
        setProgress({ sentShare: progress, countBefore: before });
      onUploadProgress({});
      return sendList(api, file, { params: { preview }, onUploadProgress });
    },
    // An import whose reply was lost has added customers too.
    onSettled: () => void (preview || api.invalidate('customers', 'list')),
  });

  const { data: count = countBefore } = useQuery({
    queryKey: api.key('customers', 'count', sending.submittedAt),
    queryFn: readCount,
    enabled: sending.isPending && countBefore !== undefined,
    refetchInterval: PROGRESS_EVERY_MS,
    gcTime: 0,
  });
  return { ...sending, sentShare, addedCount: count - countBefore || 0 };
};
