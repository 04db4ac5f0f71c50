import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Row';
import { Screen, ScreenScroll, TitleBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Face } from './Face';

const LINKS = [
	{ path: '/more/groups', icon: Users, title: 'Groups', detail: 'Who lives with whom' },
	{
		path: '/tasks',
		icon: ClipboardList,
		title: 'Care tasks',
		detail: 'What goes on the daily checklist',
	},
	{
		path: '/more/export',
		icon: Share,
		title: 'Export',
		detail: 'A report for the vet, or a spreadsheet',
	},
	{
		path: '/more/settings',
		icon: Settings,
		title: 'Settings',
		detail: 'Account, weight unit and backup',
	},
];

export function MoreScreen() {
	return (
		<Screen hasTabBar>
			<TitleBar title="More" />
			<ScreenScroll>
				<RowGroup>
					{LINKS.map(({ path, ...rowProps }) => (
						<LinkRow key={path} {...rowProps} onPress={() => router.navigate(path)} />
					))}
				</RowGroup>
				<View className="items-center gap-2 pt-6">
					<Face size={56} />
					<Text variant="label" tone="muted">
						Cavy Keep
					</Text>
				</View>
			</ScreenScroll>
		</Screen>
	);
}
