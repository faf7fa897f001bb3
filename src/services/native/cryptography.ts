import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Cryptography } from '../platform';

export const cryptography: Cryptography = {
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
  randomUuid: randomUUID,
};
