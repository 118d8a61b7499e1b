import { useMutation } from '@tanstack/react-query';
import { shareFile } from '@/device/sharing';
import { useStoreApi } from './storeScope';

// Years of cashouts are many megabytes, and nobody waits in a queue for them.
const EXPORT_TIMEOUT_MS = 5 * 60 * 1000;

/** Takes `{ sheet, from, to }`, where `sheet` is days, shifts or cashouts, or customers with no dates. */
export const useShareCsv = () => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: async ({ sheet, from, to }) => {
      // Read as text, the file would lose the byte order mark that tells Excel it is UTF-8.
      const bytes = await api.get(`/exports/${sheet}.csv`, {
        params: { from, to },
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      await shareFile({
        fileName: from ? `${sheet}-${from}-to-${to}.csv` : `${sheet}.csv`,
        content: new Uint8Array(bytes),
        mimeType: 'text/csv',
      });
    },
  });
};
