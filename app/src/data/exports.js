import { fileStemOf } from '@store-staff/core/fileNames';
import { useMutation } from '@tanstack/react-query';
import { shareFile } from '@/device/sharing';
import { useStore } from '@/session/store';
import { useStoreApi } from './storeScope';

// Years of cashouts are many megabytes, and nobody waits in a queue for them.
const EXPORT_TIMEOUT_MS = 5 * 60 * 1000;

/** Takes `{ sheet, from, to }`. The sheet of customers has no dates. */
export const useShareCsv = () => {
  const api = useStoreApi();
  const store = useStore();
  return useMutation({
    mutationFn: async ({ sheet, from, to }) => {
      // Read as text, the file would lose the byte order mark that tells Excel it is UTF-8.
      const bytes = await api.get(`/exports/${sheet}.csv`, {
        params: { from, to },
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      await shareFile({
        fileName: `${fileStemOf(store.name, sheet, { from, to })}.csv`,
        content: new Uint8Array(bytes),
        mimeType: 'text/csv',
      });
    },
  });
};
