import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
