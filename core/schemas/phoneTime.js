import * as z from 'zod';
import { msg, saying } from '../language.js';

/** What the phone's clock says as it sends a write. It can stop a write, and never dates one. */
export const phoneTime = z.iso
  .datetime({ offset: true, error: msg('Send a time like 2027-03-04T18:00:00Z') })
  .max(40, saying('Send a time like 2027-03-04T18:00:00Z'))
  .nullish();
