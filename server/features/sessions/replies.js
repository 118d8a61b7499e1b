import { record, text } from '#server/http/replyShapes.js';
import { User } from '../users/replies.js';

export const Session = record('Session', { accessToken: text, refreshToken: text, user: User });
