import { z } from 'zod';

function describeProblem(expectation) {
	return (issue) => (issue.input ? `must be ${expectation}` : 'is not set');
}

function createIntegerVariableSchema(expectation, max) {
	const error = describeProblem(expectation);
	return z
		.string({ error })
		.regex(/^\d+$/, { error })
		.transform(Number)
		.pipe(z.int().max(max, { error }));
}

const environmentSchema = z.object({
	DATABASE_URL: z.stringFormat('url', /^postgres(ql)?:\/\//, {
		error: describeProblem('a postgres:// URL'),
	}),
	SMTP_URL: z.url({ protocol: /^smtps?$/, error: describeProblem('an smtp:// or smtps:// URL') }),
	MAIL_FROM: z.stringFormat('mailbox', /@/, { error: describeProblem('an email address') }),
	PORT: createIntegerVariableSchema('a port number', 65535),
	TRUSTED_PROXY_COUNT: createIntegerVariableSchema('an integer from 0 to 10', 10).default(0),
});

/** Throws an error that names every missing or invalid variable of `environment`. */
export function parseConfig(environment) {
	const result = environmentSchema.safeParse(environment);
	if (result.success) return result.data;
	const problems = result.error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
	throw new Error(`Invalid environment: ${problems.join('; ')}.`);
}
