import { linkTo } from '#core/codeLinks';
import { parseOrThrow } from '#core/errors';
import { INVITATION_DAYS, RESET_CODE_MINUTES } from '#core/limits';
import { email as emailSchema } from '#core/schemas/fields';
import { enterStore, writeAccounts } from '../db/transactions.js';
import { issueResetCode } from '../features/accounts/recovery.js';
import { createInvitation } from '../features/invitations/service.js';
import { countActiveManagers, selectMember } from '../features/staff/queries.js';
import { changeMembership } from '../features/staff/service.js';
import { selectStores } from '../features/stores/queries.js';
import { selectUserByEmail } from '../features/users/queries.js';
import { lastServedAddress, locate, withDatabase } from './location.js';

const printLink = (options, screen, code) =>
  console.log(linkTo(options.publicUrl ?? lastServedAddress(locate(options)), screen, code));

export const resetPassword = async (typed, options) => {
  const email = parseOrThrow(emailSchema, typed);
  const code = await withDatabase(locate(options), (context) => issueResetCode(context, email));
  if (!code) throw new Error(`No account has the e-mail ${email}.`);
  console.log(`Give this link to ${email}. It works once, within ${RESET_CODE_MINUTES} minutes.`);
  printLink(options, 'reset-password', code);
};

const withoutManager = async (scope, stores) => {
  const found = [];
  for (const store of stores)
    if ((await countActiveManagers({ ...scope, storeId: store.id })) === 0) found.push(store);
  return found;
};

/** The store named, else the only one, else the only one that has no manager. */
const chooseStore = async (scope, wanted) => {
  const stores = await selectStores(scope);
  if (stores.length === 0) throw new Error('There is no store yet. Run serve and open its set-up link.');
  const isWanted = ({ id, name }) => [id, name.toLowerCase()].includes(wanted.toLowerCase());
  const unnamed = () => (stores.length === 1 ? stores : withoutManager(scope, stores));
  const matches = wanted ? stores.filter(isWanted) : await unnamed();
  if (matches.length === 1) return matches[0];
  const choices = stores.map(({ id, name }) => `  ${id}  ${name}`);
  throw new Error(['Name one of these stores with --store, by its name or id:', ...choices].join('\n'));
};

/** Runs `work(scope, email, member)` in the chosen store. `member` is undefined for an outsider. */
const aboutPerson = (typed, options, work) => {
  const email = parseOrThrow(emailSchema, typed);
  return withDatabase(locate(options), (context) =>
    writeAccounts(context, async (accounts) => {
      const scope = await enterStore(accounts, await chooseStore(accounts, options.store));
      const user = await selectUserByEmail(scope, email);
      return {
        ...scope,
        email,
        result: await work(scope, email, user && (await selectMember(scope, user.id))),
      };
    }),
  );
};

export const invite = async (typed, options) => {
  const { email, storeName, result } = await aboutPerson(typed, options, (scope, invitee, member) => {
    if (member)
      throw new Error(
        `${invitee} already belongs to ${scope.storeName}. To make them a manager, use promote.`,
      );
    return createInvitation(scope, { email: invitee, role: 'manager' });
  });
  console.log(
    `Give this link to ${email}, to manage ${storeName}. It works once, within ${INVITATION_DAYS} days.`,
  );
  printLink(options, 'invite', result.code);
};

export const promote = async (typed, options) => {
  const { email, storeName } = await aboutPerson(typed, options, (scope, person, member) => {
    if (!member) throw new Error(`${person} does not belong to ${scope.storeName}. Use invite.`);
    return changeMembership(scope, member.id, { role: 'manager', active: true });
  });
  console.log(`${email} is now an active manager of ${storeName}.`);
};
