import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

const namesInTokens = (tokens) =>
  tokens
    .filter(Array.isArray)
    .flatMap(([name, , cases = {}]) => [
      name,
      ...Object.values(cases).filter(Array.isArray).flatMap(namesInTokens),
    ]);

const placeholdersOf = (message) => [...new Set(namesInTokens(compileMessageOrThrow(message)))].sort();

const problemOf = ({ english, given }, translation) => {
  try {
    const needed = placeholdersOf(english);
    const unset = needed.find((name) => !given.includes(name));
    if (unset) return `is not given {${unset}} where it is used`;
    if (!translation) return 'has no translation';
    return String(placeholdersOf(translation)) === String(needed)
      ? null
      : `has other placeholders than its translation, "${translation}"`;
  } catch (error) {
    return `or its translation is not a valid ICU message: ${error.message}`;
  }
};

/** What is wrong between the messages `used` in the code and one language's `catalogs`, both by catalog name. */
export const problemsOf = (used, catalogs) => {
  const problems = new Set();
  const report = (name, english, problem) => problem && problems.add(`${name}.po: "${english}" ${problem}`);

  for (const [name, messages] of Object.entries(used))
    for (const message of messages)
      report(name, message.english, problemOf(message, catalogs[name]?.[message.english]));

  const firstSeenIn = new Map();
  for (const [name, catalog] of Object.entries(catalogs)) {
    for (const [english, translation] of Object.entries(catalog)) {
      if (!used[name]?.some((message) => message.english === english)) report(name, english, 'is unused');
      if (!firstSeenIn.has(english)) firstSeenIn.set(english, name);
      const first = firstSeenIn.get(english);
      if (catalogs[first][english] !== translation)
        report(name, english, `is "${translation}" here, and "${catalogs[first][english]}" in ${first}.po`);
    }
  }
  return [...problems];
};
