import * as z from 'zod';
import { msg, saying } from '../language.js';
import { MAX_MACHINES } from '../limits.js';
import { byFigure } from '../readings.js';
import { entryCents, flag, id, optionalText, reason } from './fields.js';

const figures = byFigure(() => entryCents().nullish());

const meters = z.object(figures, saying('Send the running totals as an object')).nullish();

const resetReason = optionalText(1000).pipe(reason.nullish());

const reading = z.object(
  {
    machineId: id,
    ...figures,
    metersBefore: meters.describe('A total that is left blank follows the machine’s last reading'),
    metersNow: meters,
    noActivity: flag.nullish().describe('Keeps a blank Now equal to Before'),
    resetReason: resetReason.optional(),
  },
  saying('Send a reading'),
);

const listOf = (item) =>
  z
    .array(item, saying('Send a list of readings'))
    .max(MAX_MACHINES, saying('A store has at most {max} machines', { max: MAX_MACHINES }))
    .refine(
      (list) => new Set(list.map(({ machineId }) => machineId)).size === list.length,
      saying('A machine is listed twice'),
    )
    .default([]);

export const draftReadings = listOf(reading);

const looksLikeReset = (sent) => sent.metersNow && !sent.metersBefore && typeof sent.in1Cents === 'number';

export const submittedReadings = listOf(
  reading.refine((sent) => sent.resetReason || !looksLikeReset(sent), {
    error: msg('Say why the meter was reset or replaced'),
    path: ['resetReason'],
  }),
);
