// Text is written in English where it is used, and that English is its key in each language's catalog.
import { setupI18n } from '@lingui/core';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

export const ENGLISH = 'en';

/** `name` is what its speakers call it. `tag` decides how its plurals and counts are written. */
export const LANGUAGES = {
  en: { name: 'English', tag: 'en-US' },
  es: { name: 'Español', tag: 'es-419' },
};

// Compiled at first use, which spares the app a second, compiled copy of all its English.
const compiled = new Map();
const compileOnce = (text) => {
  if (!text.includes('{')) return text;
  if (!compiled.has(text)) compiled.set(text, compileMessageOrThrow(text));
  return compiled.get(text);
};

const translators = {};

export const addCatalog = (language, catalog) => {
  translators[language] = setupI18n({
    locale: language,
    locales: [LANGUAGES[language].tag],
    messages: { [language]: catalog },
  }).setMessagesCompiler(compileOnce);
};
addCatalog(ENGLISH, {});

let readLanguage = () => ENGLISH;

/** The app reads its user's choice, and the server the request that it is answering. */
export const readLanguageWith = (reader) => {
  readLanguage = reader;
};

export const currentLanguage = () => readLanguage();

/** Runs `work`, which must not wait for anything, in another language. */
export const inLanguage = (language = ENGLISH, work) => {
  const usual = readLanguage;
  readLanguage = () => language;
  try {
    return work();
  } finally {
    readLanguage = usual;
  }
};

/** English that has two meanings is told apart by a prefix, as in `action|Void`. */
export const withoutContext = (english) => english.replace(/^\w+\|/, '');

// Lingui decodes `\x3c` and the like in its result, and so in whatever a user typed.
const keepBackslashes = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value,
    ]),
  );

/** An ICU message in the current language. */
export const t = (english, values) =>
  translators[currentLanguage()]._(english, values && keepBackslashes(values), {
    message: withoutContext(english),
  });

/** Each `msg` that has values, for `reworded`. */
const declared = new Map();

/** For a module's top level, where the language is not yet known: a function that gives the text. */
export const msg = (english, values) => {
  const read = Object.assign(() => t(english, values), { isMessage: true });
  if (values) declared.set(JSON.stringify([english, values]), read);
  return read;
};

/** `msg` as zod takes it. */
export const saying = (english, values) => ({ error: msg(english, values) });

/** Makes each `msg` in a table, at any depth, read as its text in the language of the moment. */
export const translated = (table) => {
  for (const [key, { value }] of Object.entries(Object.getOwnPropertyDescriptors(table))) {
    if (value?.isMessage) Object.defineProperty(table, key, { get: value });
    else if (Array.isArray(value) || value?.constructor === Object) translated(value);
  }
  return table;
};

/**
 * Text that was written in another language, in the current one. Only a message whose values never vary
 * can be recognised, and any other gives `otherwise`.
 */
export const reworded = (text, otherwise = text) => {
  const all = Object.values(translators);
  const keys = all.flatMap(({ messages }) => Object.keys(messages));
  for (const other of all.filter(({ locale }) => locale !== currentLanguage())) {
    const key = keys.find((english) => (other.messages[english] ?? english) === text);
    if (key) return t(key);
    for (const read of declared.values()) if (inLanguage(other.locale, read) === text) return read();
  }
  return otherwise;
};
