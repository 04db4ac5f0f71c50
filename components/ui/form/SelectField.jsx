import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { CARD_RADIUS } from '@/constants/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { usePalette } from '../usePalette';
import { Field } from './Field';

/** The key in `labels` of the option that sets the field to `null`. */
export const NULL_OPTION = '(none)';

function Option({ item, isSelected, onPress }) {
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			className="flex-row items-center gap-2 px-3 py-2"
			onPress={() => onPress(item)}
		>
			<Text className="flex-1">{item.label}</Text>
			{isSelected && <Icon as={Check} tone="primary" />}
		</Touchable>
	);
}

const ExpandIcon = () => <Icon as={ChevronDown} />;
const CollapseIcon = () => <Icon as={ChevronUp} />;

function Select({ label, labels, value, onChange, isInvalid }) {
	const palette = usePalette();
	const [isOpen, setIsOpen] = useState(false);
	const selectedKey = value in labels ? value : NULL_OPTION;
	const borderColor = isOpen ? palette.primary : palette.raised;
	const boxStyle = {
		backgroundColor: palette.card,
		borderColor: isInvalid ? palette.danger : borderColor,
		borderRadius: CARD_RADIUS,
		borderWidth: 1.5,
	};

	return (
		<DropDownPicker
			items={Object.entries(labels).map(([key, optionLabel]) => ({
				value: key,
				label: optionLabel,
			}))}
			value={selectedKey}
			setValue={(getKey) => onChange(getKey() === NULL_OPTION ? null : getKey())}
			open={isOpen}
			setOpen={setIsOpen}
			onPress={Keyboard.dismiss}
			props={{
				// The library's TouchableOpacity ignores `role` on a phone.
				accessibilityRole: 'button',
				'aria-label': `${label}: ${labels[selectedKey]}`,
				'aria-expanded': isOpen,
			}}
			renderListItem={Option}
			ArrowDownIconComponent={ExpandIcon}
			ArrowUpIconComponent={CollapseIcon}
			// The options expand in place, so the form scrolls them and nothing overlaps or clips them.
			listMode="SCROLLVIEW"
			dropDownDirection="BOTTOM"
			scrollViewProps={{ scrollEnabled: false }}
			dropDownContainerStyle={{ ...boxStyle, borderTopWidth: 0, position: 'relative', top: 0 }}
			maxHeight={null}
			style={{ ...boxStyle, minHeight: 47, paddingHorizontal: 12 }}
			textStyle={{ color: palette.foreground, fontSize: 16 }}
		/>
	);
}

/** `labels` maps each value to its text. */
export function SelectField({ labels, children, ...fieldProps }) {
	return (
		<Field {...fieldProps}>
			{(control) => (
				<>
					<Select label={fieldProps.label} labels={labels} {...control} />
					{children}
				</>
			)}
		</Field>
	);
}
