import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { datedName, listDatedFiles, removeFiles, writePrivateFile } from '../files.js';
import { digest } from '../secrets.js';

export const outboxOf = (dataDir) => join(dataDir, 'outbox');

// In the file's name, so that one person's mail can be found without reading everyone's.
const recipientTag = (email) => digest(email).slice(0, 16);

export const writeToOutbox = ({ dataDir, clock }, { to, subject, text }) =>
  writePrivateFile(
    join(outboxOf(dataDir), datedName(clock(), `${recipientTag(to)}-${randomUUID().slice(0, 8)}.txt`)),
    `To: ${to}\nSubject: ${subject}\n\n${text}`,
  );

export const removeMailTo = async (dataDir, email) => {
  const letters = await listDatedFiles(outboxOf(dataDir));
  await removeFiles(letters.filter(({ name }) => name.includes(recipientTag(email))));
};
