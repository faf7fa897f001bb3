import { hash, verify } from '@node-rs/argon2';

/** Argon2id, the library's default, at the cost that OWASP recommends. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose a letter with an accent. */
const normalise = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(normalise(password), COST);

/** Takes as long without a hash, so that timing does not tell which addresses have accounts. */
export const matchesPassword = (passwordHash: string | undefined, password: string) =>
  passwordHash === undefined
    ? hashPassword(password).then(() => false)
    : verify(passwordHash, normalise(password));
