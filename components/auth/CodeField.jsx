import { NumberField } from '@/components/ui/form/TextField';

export function CodeField(props) {
	return (
		<NumberField
			name="code"
			label="Code"
			isInteger
			autoComplete="one-time-code"
			placeholder="6 digits"
			{...props}
		/>
	);
}
