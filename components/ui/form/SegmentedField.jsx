import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';

export function SegmentedField({ labels, ...fieldProps }) {
	return (
		<Field {...fieldProps}>
			{({ value, onChange }) => (
				<SegmentedControl
					label={fieldProps.label}
					labels={labels}
					value={value}
					onChange={onChange}
				/>
			)}
		</Field>
	);
}
