import { writeToOutbox } from './outbox.js';

// Short, since a server that is shutting down waits for its letters.
const TIMEOUTS_MS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 8000, dnsTimeout: 4000 };

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

// The owner needs these messages to put SMTP_URL right. Those of other faults may quote the recipient.
const SETTING_FAULTS = ['EDNS', 'ESOCKET', 'ETIMEDOUT', 'ETLS', 'EAUTH', 'ENOAUTH'];

const smtpTransport = async (smtpUrl) => {
  const { createTransport } = await import('nodemailer');
  const url = new URL(smtpUrl);
  // Mail carries reset codes, so it leaves this machine encrypted or not at all.
  const encryption = LOOPBACK_NAMES.includes(url.hostname) ? { ignoreTLS: true } : { requireTLS: true };
  for (const [name, value] of Object.entries({ ...TIMEOUTS_MS, ...encryption }))
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  return createTransport(url.href);
};

/** Sends through the SMTP server at `smtpUrl`, or without one writes to the data folder's outbox. */
export const createMailer = async ({ smtpUrl, mailFrom, dataDir, clock, log }) => {
  const transport = smtpUrl && (await smtpTransport(smtpUrl));
  const inFlight = new Set();

  const deliver = async (letter) => {
    try {
      if (transport) await transport.sendMail({ ...letter, from: mailFrom, to: { address: letter.to } });
      else if (dataDir) await writeToOutbox({ dataDir, clock }, letter);
      return Boolean(transport);
    } catch ({ code, responseCode, message }) {
      const cause = SETTING_FAULTS.includes(code) ? `: ${message}` : '';
      log.error({ code, responseCode }, `A mail could not be delivered${cause}`);
      return false;
    }
  };

  /** Never rejects. Gives true when a mail server took the letter. */
  const send = (letter) => {
    const delivery = deliver(letter).finally(() => inFlight.delete(delivery));
    inFlight.add(delivery);
    return delivery;
  };

  return {
    sendsMail: Boolean(transport),
    send,
    /** Does not wait for a mail server, whose delay would show that there was something to send. */
    post: async (letter) => {
      const delivery = send(letter);
      if (!transport) await delivery;
    },
    drain: () => Promise.all(inFlight),
  };
};
