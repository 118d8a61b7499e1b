// The server works in English. It turns to a request's language only inside `inLanguage`, which never waits, so
// no other request can run in between.
import Negotiator from 'negotiator';
import { addCatalog, ENGLISH, LANGUAGES } from '#core/language';
import { readCatalogs, TRANSLATED_LANGUAGES } from './catalogs.js';

for (const language of TRANSLATED_LANGUAGES) addCatalog(language, readCatalogs(language, ['core', 'server']));

export const languageOf = (request) => {
  const asked = request.headers['accept-language'] ?? ENGLISH;
  if (Object.hasOwn(LANGUAGES, asked)) return asked;
  return new Negotiator(request).language(Object.keys(LANGUAGES)) ?? ENGLISH;
};
