import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// An OWASP setting. It needs just over Node's default `maxmem` of 32 MiB.
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };
const KEY_BYTES = 32;
const SALT_BYTES = 16;

export function generateToken() {
	return randomBytes(32).toString('base64url');
}

export function hashSecret(secret) {
	return createHash('sha256').update(secret).digest('hex');
}

function deriveKey(password, salt) {
	return promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, SCRYPT_OPTIONS);
}

export async function hashPassword(password) {
	const salt = randomBytes(SALT_BYTES).toString('hex');
	const key = await deriveKey(password, salt);
	return `scrypt:${salt}:${key.toString('hex')}`;
}

/** Derives a key even when `passwordHash` is absent, so that timing does not reveal accounts. */
export async function verifyPassword(password, passwordHash) {
	const [, salt = '', expectedKey] = passwordHash?.split(':') ?? [];
	const key = await deriveKey(password, salt);
	return expectedKey !== undefined && timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
