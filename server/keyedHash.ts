import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** For short codes and addresses, whose plain hashes could be guessed from a copy of the database. */
export const keyedHash = ({ tokenSecret }: Settings, purpose: string, text: string) =>
  createHmac('sha256', tokenSecret).update(`${purpose}\n${text}`).digest();
