import { Children } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { MenuButton } from '@/components/ui/MenuButton';
import { Row } from '@/components/ui/Row';

export function RecordCard({ leading, title, detail, badge, actions, footer, children }) {
	return (
		<Card>
			<Row
				leading={leading}
				title={title}
				detail={detail}
				trailing={badge}
				control={<MenuButton title={title} actions={actions} />}
			/>
			{Children.toArray(children).length > 0 && (
				<View className="gap-2.5 px-3.5 pb-3.5">{children}</View>
			)}
			{footer}
		</Card>
	);
}
