import { AppError } from '#core/errors';
import { accountRoutes } from './features/accounts/routes.js';
import { auditRoutes } from './features/audit/routes.js';
import { cashoutRoutes } from './features/cashouts/routes.js';
import { customerRoutes } from './features/customers/routes.js';
import { dayRoutes } from './features/days/routes.js';
import { translateStandInNames } from './features/erasure/standInName.js';
import { exportRoutes } from './features/exports/routes.js';
import { findingRoutes } from './features/findings/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { homeRoutes } from './features/home/routes.js';
import { invitationRoutes, inviteeRoutes } from './features/invitations/routes.js';
import { machineRoutes } from './features/machines/routes.js';
import { photoRoutes, profileRoutes } from './features/profile/routes.js';
import { sessionRoutes } from './features/sessions/routes.js';
import { settingsRoutes } from './features/settings/routes.js';
import { shiftRoutes } from './features/shifts/routes.js';
import { staffRoutes } from './features/staff/routes.js';
import { newStoreRoutes, storeNameRoutes } from './features/stores/routes.js';
import { overviewRoutes, summaryRoutes } from './features/summaries/routes.js';
import { issuingRoutes } from './features/vouchers/issuingRoutes.js';
import { voucherRoutes } from './features/vouchers/routes.js';
import { enforceAccess } from './http/access.js';
import { acceptInput } from './http/input.js';
import { secureApi } from './http/security.js';

const serverRoutes = [
  healthRoutes,
  accountRoutes,
  sessionRoutes,
  inviteeRoutes,
  profileRoutes,
  photoRoutes,
  newStoreRoutes,
  overviewRoutes,
];
const storeRoutes = [
  homeRoutes,
  settingsRoutes,
  customerRoutes,
  cashoutRoutes,
  voucherRoutes,
  issuingRoutes,
  machineRoutes,
  shiftRoutes,
  findingRoutes,
  dayRoutes,
  summaryRoutes,
  exportRoutes,
  staffRoutes,
  invitationRoutes,
  auditRoutes,
  storeNameRoutes,
];

/** Everything under `/api/v1`. */
export const apiRoutes = async (api) => {
  secureApi(api);
  enforceAccess(api);
  acceptInput(api);
  translateStandInNames(api);
  api.setNotFoundHandler(() => {
    throw new AppError('not_found');
  });

  for (const routes of serverRoutes) api.register(routes);
  for (const routes of storeRoutes) api.register(routes, { prefix: '/stores/:storeId' });
};
