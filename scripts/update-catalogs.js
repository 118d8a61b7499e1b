// `npm run catalogs`: brings the catalogs in line with the code, and lists what is left to translate.
import fs from 'node:fs';
import path from 'node:path';
import PO from 'pofile';
import { catalogFile, catalogNames, readCatalogs, TRANSLATED_LANGUAGES } from '#server/catalogs.js';
import { checkCatalogs } from './catalogs/check.js';
import { extractCatalogs } from './catalogs/extract.js';
import { exitWith } from './run.js';

const writeCatalog = (language, name, messages, translations) => {
  const po = new PO();
  po.headers = { Language: language, 'Content-Type': 'text/plain; charset=utf-8' };
  po.items = [...new Set(messages.map(({ english }) => english))]
    .sort()
    .map((english) =>
      Object.assign(new PO.Item(), { msgid: english, msgstr: [translations[english] ?? ''] }),
    );
  const file = catalogFile(language, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, po.toString());
};

const used = extractCatalogs();

for (const language of TRANSLATED_LANGUAGES) {
  const existing = fs.existsSync(catalogFile(language, 'core')) ? catalogNames(language) : [];
  const known = readCatalogs(language, existing);
  for (const name of existing) if (!used[name]) fs.rmSync(catalogFile(language, name));
  for (const [name, messages] of Object.entries(used)) {
    const own = existing.includes(name) && readCatalogs(language, [name]);
    writeCatalog(language, name, messages, { ...known, ...own });
  }
}

try {
  checkCatalogs(used);
} catch (error) {
  exitWith(error);
}
