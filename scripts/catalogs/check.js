import { catalogNames, readCatalogs, TRANSLATED_LANGUAGES } from '#server/catalogs.js';
import { extractCatalogs } from './extract.js';
import { problemsOf } from './problems.js';

export const checkCatalogs = (used = extractCatalogs()) => {
  const problems = TRANSLATED_LANGUAGES.flatMap((language) => {
    const catalogs = catalogNames(language).map((name) => [name, readCatalogs(language, [name])]);
    return problemsOf(used, Object.fromEntries(catalogs)).map((problem) => `locales/${language}/${problem}`);
  });
  if (problems.length > 0)
    throw new Error(`${problems.join('\n')}\n\`npm run catalogs\` adds new messages and drops unused ones.`);
};
