import { foldName } from '#core/text';

export const HEADER_WITHIN_ROWS = 100;

// Matched against a heading's letters alone, without the words for whose it is: "Customer's Phone #2" is `phone`.
const OWNER = /^(customer|client|contact)|(del?)?(cliente|contacto)$/;
const HEADINGS = {
  fullName: /^(fullname|nombrecompleto|nombres?yapellidos?|apellidos?ynombres?|firstandlastname)$/,
  name: /^(names?|nombres?)$/,
  first: /^(first|(first|given|fore|f)names?|primernombre|nombredepila)$/,
  middle: /^(middle(name|initial)?|segundonombre)$/,
  last: /^(last|(last|family|sur|l)names?|apellidos?|primerapellido|apellidopaterno)$/,
  secondLast: /^(segundoapellido|apellidomaterno)$/,
  customer: /^(customers?|clients?|clientes?|contact|contacto)$/,
  phone: new RegExp(
    '^((home|work|main|primary)?(phones?|telephone|tel|mobile|cell|cellular|whatsapp)(phone)?(numbers?|num|no|value)?' +
      '|((numero|num|no)(de)?)?(telefonos?|telf?|tlf|celular|cel|movil)(celular|movil|fijo)?|contact(number|no))$',
  ),
  // The export's own heading. A column of "Notes" may hold what staff were never meant to see.
  note: /^(note|nota)$/,
};

const kindOf = (cell) => {
  const letters = foldName(String(cell ?? ''))
    .replace(/\([^()]*\)|'s\b/g, '')
    .replace(/[^a-z]/g, '');
  const find = (text) => Object.keys(HEADINGS).find((kind) => HEADINGS[kind].test(text));
  // "Customer #" is an account number.
  if (String(cell).includes('#') && find(letters) === 'customer') return undefined;
  return find(letters) ?? find(letters.replace(OWNER, ''));
};

const nameKinds = (has) => {
  const withFamily = (given) => [given, 'middle', 'last', 'secondLast'].filter(has);
  if (has('fullName')) return ['fullName'];
  if (has('name') && has('first')) return has('last') ? ['name'] : ['first', 'name'];
  if (has('name')) return withFamily('name');
  if (has('first') && (has('last') || !has('customer'))) return withFamily('first');
  return ['customer'].filter(has);
};

/**
 * The first row that heads both a name and a phone, or null. `name` lists the columns that make up a name, `phone`
 * those that may hold the phone, and `repeated` is a heading that leaves it open which column is meant.
 */
export const findHeader = (rows) => {
  for (const [index, { cells }] of rows.slice(0, HEADER_WITHIN_ROWS).entries()) {
    const kinds = cells.map(kindOf);
    const columnsOf = (kind) => [...kinds.keys()].filter((column) => kinds[column] === kind);
    const name = nameKinds((kind) => kinds.includes(kind)).flatMap(columnsOf);
    const [phone, note] = [columnsOf('phone'), columnsOf('note')];
    if (name.length === 0 || phone.length === 0) continue;

    const headings = cells.map((cell) => String(cell ?? '').trim());
    // "Apellido 1" and "Apellido 2" are both part of the name.
    const isRepeat = (column) =>
      (kinds[column] === 'last' ? headings.indexOf(headings[column]) : kinds.indexOf(kinds[column])) < column;
    return { index, headings, name, phone, note, repeated: headings[name.find(isRepeat)] };
  }
  return null;
};
