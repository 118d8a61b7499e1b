import { id, instant, record, text } from '#server/http/replyShapes.js';

export const Store = record('Store', { id, name: text, timezone: text, createdAt: instant });
