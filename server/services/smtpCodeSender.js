import nodemailer from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../limits.js';

const SMTP_TIMEOUT_MS = 8000;

/** Implements the code sender interface: `sendCode({ email, code })`, which rejects on failure. */
export function createSmtpCodeSender({ smtpUrl, from }) {
	const transport = nodemailer.createTransport({
		url: smtpUrl,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS,
	});

	async function sendCode({ email, code }) {
		await transport.sendMail({
			from,
			to: email,
			subject: 'Your Cavy Keep code',
			text: [
				`Your Cavy Keep code is ${code}`,
				`It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
				'If you did not ask for it, you can ignore this email.',
			].join('\n\n'),
		});
	}

	return { sendCode };
}
