import { matchesSearch, nameKeys, parseSearch } from '@store-staff/core/customerSearch';
import { formatPhone } from '@store-staff/core/text';
import { shortName } from '../shortName';

const startsAWord = (name, text) =>
  nameKeys(name)
    .foldedName.split(' ')
    .some((_word, index, words) => words.slice(index).join('').startsWith(text));

/**
 * The recent customers to list before the server answers, and above its answer afterwards. A match inside a word is
 * left to the server, so that `ana ruiz` does not put a recent Dana Ruiz above Ana Ruiz.
 */
export const recentMatches = (recent, typed) => {
  const search = parseSearch(typed);
  const isByWordStarts = ({ name }) =>
    search.terms.every(({ text, digits }) => digits || startsAWord(name, text));
  const matches = recent.filter((customer) => matchesSearch(customer, search) && isByWordStarts(customer));
  const startsName = ({ name }) => nameKeys(name).foldedName.startsWith(search.prefix);
  return [...new Set([...matches.filter(startsName), ...matches])];
};

/** With digits of the phone where the name alone could be someone else's, whether that person is recent or not. */
export const chipLabel = ({ id, name, phone, hasNamesake }, recent) => {
  const [label, ending] = [shortName(name), phone.slice(-4)];
  const readsAs = (text) => nameKeys(shortName(text)).searchName;
  const alike = recent.filter((other) => other.id !== id && readsAs(other.name) === readsAs(name));
  if (alike.length === 0 && !hasNamesake) return label;
  return `${label} · ${alike.some((other) => other.phone.endsWith(ending)) ? formatPhone(phone) : ending}`;
};
