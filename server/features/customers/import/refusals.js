import { invalidFields } from '#core/errors';
import { msg, t, translated } from '#core/language';
import { MAX_IMPORT_ROWS } from '#core/limits';

/** Why a file cannot be read at all, each with the way out. */
export const REFUSALS = translated({
  empty: msg('This file is empty. Choose the one that holds your customers'),
  otherFormat: msg(
    'This file is damaged, has a password, or is neither .xlsx nor CSV. Save the list again as .xlsx or as “CSV UTF-8”',
  ),
  notUtf8: msg(
    'This file is not UTF-8 text, so names like José would arrive damaged. Save it again as “CSV UTF-8” or as .xlsx',
  ),
  noHeader: msg(
    'No row has the headings for a name and a phone. Put a row with Name and Phone above those two columns',
  ),
  twoColumns: (heading) =>
    t('Two columns are headed “{heading}”. Rename or remove the one that should not be read', { heading }),
  twoLists: (first, second) =>
    t(
      'The sheets “{first}” and “{second}” each hold a list. Save each as a file of its own and import them in turn',
      { first, second },
    ),
  openQuote: (row) => t('Row {row} opens a quotation mark that is not closed. Remove or close it', { row }),
  tooManyRows: msg('This list has more than {max, number} rows. Split it into smaller files', {
    max: MAX_IMPORT_ROWS,
  }),
  tooMuch: msg(
    'This file unpacks to more than can be read. Copy the names and phones into a new file and import that',
  ),
});

export const refusal = (message) => invalidFields({ file: message });
