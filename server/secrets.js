import { createHash, randomBytes } from 'node:crypto';
import { codeFromBytes, normalizeCode } from '#core/codes';

const CODE_LENGTH = 16;

/** Tokens and codes are stored only like this. They are random, so a fast hash is enough. */
export const digest = (text) => createHash('sha256').update(text).digest('hex');

export const randomToken = () => randomBytes(32).toString('base64url');

/** 80 random bits that a person can read out and type. */
export const randomCode = () => codeFromBytes(randomBytes(CODE_LENGTH));

export const codeDigest = (typed) => digest(normalizeCode(typed));
