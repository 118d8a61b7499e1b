// Holds the vouchers that were issued against those that managers wanted.
export const createOrders = ({ books, journal }) => {
  const orders = [];
  const orderOfRequest = new Map();

  return {
    want: (phone, request) => {
      orders.push({ phone, request, isReceived: false });
      return orders.at(-1);
    },

    wantedAt: (phone) => orders.filter((order) => order.phone === phone && !order.isReceived),

    sent: (order, clientRequestId) => orderOfRequest.set(clientRequestId, order),

    received: (clientRequestId) => (orderOfRequest.get(clientRequestId).isReceived = true),

    checkAtRest: () => {
      for (const order of orders) {
        const { count, amountCents } = order.request;
        const issued = books.vouchers.filter(
          ({ clientRequestId }) => orderOfRequest.get(clientRequestId) === order,
        );
        if (issued.length !== count || issued.some((voucher) => voucher.amountCents !== amountCents))
          journal.fail(
            'vouchers-wanted',
            `${order.phone.name} wanted ${count} of ${amountCents}, and got ${issued.length}`,
          );
      }
    },
  };
};
