import { issueCalls } from '@/data/attemptCalls';
import { useAttempts } from '@/features/attempts/useAttempts';
import { createIssuer } from './issuer';

const startIssuer = (api, options) => createIssuer({ ...options, api: issueCalls(api) });

/** The signed-in user's attempts to issue vouchers in the open store. */
export const useIssuer = () => useAttempts('voucher-issue', startIssuer);
