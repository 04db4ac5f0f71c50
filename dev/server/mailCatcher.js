import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that calls `onCode(email, code)` for each message. */
export async function startMailCatcher(onCode) {
	const smtpServer = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		async onData(stream, session, acknowledge) {
			const [, code] = /code is (\d+)/.exec(await text(stream));
			onCode(session.envelope.rcptTo[0].address, code);
			acknowledge();
		},
	});
	const listener = smtpServer.listen(0, '127.0.0.1');
	await once(listener, 'listening');
	return {
		smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
		stop: () => new Promise((resolve) => smtpServer.close(resolve)),
	};
}
