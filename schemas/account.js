import { z } from 'zod';
import {
	MAX_PASSWORD_LENGTH,
	MIN_PASSWORD_LENGTH,
	SIGN_IN_CODE_LENGTH,
} from '../constants/limits.js';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;
const PASSWORD_MESSAGE = 'Enter your password.';
const PASSWORD_LENGTH_MESSAGE = `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;

const email = z
	.string(EMAIL_MESSAGE)
	.trim()
	.toLowerCase()
	.max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
	.pipe(z.email(EMAIL_MESSAGE));

const code = z
	.string(CODE_MESSAGE)
	.overwrite((text) => text.replace(/[\s-]/g, ''))
	.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

const password = z.string(PASSWORD_MESSAGE).max(MAX_PASSWORD_LENGTH, PASSWORD_LENGTH_MESSAGE);

export const codeRequestSchema = z.object({ email });

export const codeSignInSchema = z.object({ email, code });

export const passwordSignInSchema = z.object({
	email,
	password: password.min(1, PASSWORD_MESSAGE),
});

export const passwordChangeSchema = z.object({
	code,
	password: password.min(MIN_PASSWORD_LENGTH, PASSWORD_LENGTH_MESSAGE),
});
