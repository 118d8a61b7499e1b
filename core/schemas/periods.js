import * as z from 'zod';
import { saying } from '../language.js';
import { COMPARISONS } from '../periods.js';
import { id } from './fields.js';
import { dateRangeSchema } from './reports.js';

export const periodSchema = dateRangeSchema.safeExtend({
  compare: z
    .enum(COMPARISONS, saying('Choose week or month'))
    .optional()
    .describe('Makes `previous` the same days a week or a month earlier, instead of the days just before'),
});

export const machinePeriodSchema = dateRangeSchema.safeExtend({ machineId: id });
