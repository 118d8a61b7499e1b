import * as z from 'zod';
import { MAX_MACHINE_LABEL_LENGTH, MAX_MACHINES } from '../limits.js';
import { body, flag, requiredLine } from './fields.js';

export const machineLabel = requiredLine('Enter a name', MAX_MACHINE_LABEL_LENGTH);

export const newMachineSchema = body({ label: machineLabel, active: flag.default(true) });

export const machineChangeSchema = body({ label: machineLabel.optional(), active: flag.optional() });

export const newMachineBatchSchema = body({
  labels: z
    .array(machineLabel, 'Send a list of names')
    .min(1, 'Add at least one machine')
    .max(MAX_MACHINES, `A store has at most ${MAX_MACHINES} machines`),
});
