import { readCatalogs, TRANSLATED_LANGUAGES } from '#server/catalogs.js';
import { writeGenerated } from '../generated.js';

const loadersWith = (load) =>
  `export default { ${TRANSLATED_LANGUAGES.map((language) => `'${language}': () => ${load}('./catalog-${language}.js')`)} };\n`;

/** Writes what the app imports as `catalogs`. A browser downloads a language only once it is chosen. */
export const writeAppCatalogs = () => {
  for (const language of TRANSLATED_LANGUAGES)
    writeGenerated(`catalog-${language}.js`, `export default ${JSON.stringify(readCatalogs(language))};\n`);
  writeGenerated('catalogs.js', loadersWith('require'));
  writeGenerated('catalogs.web.js', loadersWith('import'));
};
