import { createHash } from 'node:crypto';

// Node implementation of the expo-crypto functions that the app calls. jest-expo's mock returns constants.
export { randomUUID } from 'node:crypto';
export const getRandomValues = (values: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(values);

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export async function digestStringAsync(algorithm: string, data: string): Promise<string> {
  return createHash(algorithm).update(data).digest('hex');
}
