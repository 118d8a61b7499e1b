import { flag, id, record, text } from '#server/http/replyShapes.js';

export const Machine = record('Machine', { id, storeId: id, label: text, active: flag });
