// The app's real issuer, with a manager who wants vouchers and goes on until the screen has shown them.
import { createIssuer, issueNoticeOf } from '../../app/src/features/vouchers/issuer.js';
import { someCents } from './amounts.js';
import { attemptOptions, keepSettling, SETTLE_TIMEOUT_MS } from './attempts.js';

export const openIssuing = (environment, phone, app) => {
  const { random, orders } = environment;
  const { api } = app;
  let beingIssued = null;

  const issuer = createIssuer({
    ...attemptOptions(environment, phone, app),
    key: 'voucher-issue',
    api: {
      create: (body) => {
        orders.sent(beingIssued, body.clientRequestId);
        return api.post('/vouchers/batch', body);
      },
      settle: async (clientRequestId) =>
        (await api.post('/vouchers/settle', { clientRequestId }, SETTLE_TIMEOUT_MS)).batch,
    },
  });
  keepSettling(app, issuer);

  const issue = (order) => {
    beingIssued = order;
    return issuer.save({ request: order.request });
  };

  const followScreen = async () => {
    const { result, isSaving } = issuer.getState();
    if (isSaving) return;
    if (result) {
      orders.received(result.items[0].clientRequestId);
      await issuer.acknowledge();
      return;
    }
    const notice = issueNoticeOf(issuer.getState());
    if (notice?.order) issuer.dismiss(notice.order);
    const wanted = orders.wantedAt(phone);
    if (wanted.length > 0) await issue(random.pick(wanted));
  };

  const isFree = () => !issuer.getState().isSaving && !issuer.getState().result;

  return {
    followScreen,
    catchUp: issuer.settle,
    setInView: issuer.setInView,
    actions: [
      {
        name: 'issue vouchers',
        weight: 4,
        when: () => isFree() && orders.wantedAt(phone).length < 2,
        run: () => issue(orders.want(phone, { amountCents: someCents(random), count: random.between(1, 3) })),
      },
      {
        name: 'see to an order of vouchers',
        weight: 15,
        when: () => orders.wantedAt(phone).length > 0 || issuer.getState().result !== null,
        run: followScreen,
      },
    ],
  };
};
