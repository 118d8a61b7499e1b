import { invalidFields } from '#core/errors';
import { MAX_IMPORT_ROWS } from '#core/limits';

/** Why a file cannot be read at all, each with the way out. */
export const REFUSALS = {
  empty: 'This file is empty. Choose the one that holds your customers',
  otherFormat:
    'This file is damaged, has a password, or is neither .xlsx nor CSV. Save the list again as .xlsx or as “CSV UTF-8”',
  notUtf8:
    'This file is not UTF-8 text, so names like José would arrive damaged. Save it again as “CSV UTF-8” or as .xlsx',
  noHeader:
    'No row has the headings for a name and a phone. Put a row with Name and Phone above those two columns',
  twoColumns: (heading) =>
    `Two columns are headed “${heading}”. Rename or remove the one that should not be read`,
  twoLists: (first, second) =>
    `The sheets “${first}” and “${second}” each hold a list. Save each as a file of its own and import them in turn`,
  openQuote: (row) => `Row ${row} opens a quotation mark that is not closed. Remove or close it`,
  tooManyRows: `This list has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Split it into smaller files`,
  tooMuch:
    'This file unpacks to more than can be read. Copy the names and phones into a new file and import that',
};

export const refusal = (message) => invalidFields({ file: message });
