import { clsx } from 'clsx';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

export function Card({ className, ...props }) {
	return <View className={clsx('rounded-card bg-card', className)} {...props} />;
}

export function Divider() {
	return <View className="mx-3.5 h-px bg-raised" />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }) {
	return (
		<Card>
			{Children.toArray(children).map((child, index) => (
				<Fragment key={child.key}>
					{index > 0 && <Divider />}
					{child}
				</Fragment>
			))}
		</Card>
	);
}
