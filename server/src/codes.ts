import { createHash, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '../../src/domain/syncCode';

export const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

/** A code is 100 random bits, so a plain hash of it cannot be searched. */
export const hashOf = (code: string) => createHash('sha256').update(code).digest();
