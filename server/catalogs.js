import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import PO from 'pofile';
import { ENGLISH, LANGUAGES } from '#core/language';

export const TRANSLATED_LANGUAGES = Object.keys(LANGUAGES).filter((language) => language !== ENGLISH);

const folderOf = (language) => fileURLToPath(new URL(`../locales/${language}`, import.meta.url));

export const catalogFile = (language, name) => path.join(folderOf(language), `${name}.po`);

/** A language has a catalog for each folder of code: `core`, `features/payout` and so on. */
export const catalogNames = (language) =>
  fs
    .readdirSync(folderOf(language), { recursive: true })
    .filter((file) => file.endsWith('.po'))
    .map((file) => file.replace(/\.po$/, '').replaceAll(path.sep, '/'))
    .sort();

/** The translations in those catalogs, by their English. One that is still blank is left out. */
export const readCatalogs = (language, names = catalogNames(language)) =>
  Object.fromEntries(
    names
      .flatMap((name) => PO.parse(fs.readFileSync(catalogFile(language, name), 'utf8')).items)
      .map(({ msgid, msgstr }) => [msgid, msgstr[0]])
      .filter(([, translation]) => translation),
  );
