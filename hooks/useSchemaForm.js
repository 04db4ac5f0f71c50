import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getUserMessage } from '@/lib/errors';

function extendSchema(schema, validate) {
	return schema.superRefine((values, context) => {
		for (const [fieldName, message] of Object.entries(validate(values, Date.now()))) {
			if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
		}
	});
}

/**
 * `validate(values, currentTime)` adds the rules that need the clock or other records. It maps field names to an
 * error message, or to a falsy value when the field is valid.
 */
export function useSchemaForm({ schema, validate = () => ({}), ...formOptions }) {
	return useForm({ resolver: zodResolver(extendSchema(schema, validate)), ...formOptions });
}

/** Validates and calls `onSubmit(values)`. Its rejection becomes the error of `errorFieldName`. */
export function createSubmitHandler(form, onSubmit, errorFieldName = 'root') {
	return form.handleSubmit(async (values) => {
		try {
			await onSubmit(values);
		} catch (error) {
			form.setError(errorFieldName, { message: getUserMessage(error) });
		}
	});
}
