import { Tabs } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/usePalette';
import { COLUMN_WIDTH } from '@/constants/layout';

const TAB_BAR_HEIGHT = 58;

const TABS = [
	{ name: 'index', title: 'Herd', icon: PawPrint },
	{ name: 'today', title: 'Today', icon: ListChecks },
	{ name: 'reminders', title: 'Reminders', icon: Bell },
	{ name: 'more', title: 'More', icon: LayoutGrid },
];

export function TabNavigator() {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const screenOptions = {
		headerShown: false,
		tabBarInactiveTintColor: palette.mutedForeground,
		tabBarLabelPosition: 'below-icon',
		tabBarLabelStyle: { fontFamily: 'System', fontSize: 12 },
		tabBarStyle: {
			height: TAB_BAR_HEIGHT + insets.bottom,
			width: '100%',
			maxWidth: COLUMN_WIDTH,
			alignSelf: 'center',
		},
	};

	return (
		<Tabs screenOptions={screenOptions}>
			{TABS.map(({ name, title, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						tabBarIcon: ({ focused }) => (
							<Icon as={icon} tone={focused ? 'primary' : 'muted'} size={24} />
						),
					}}
				/>
			))}
		</Tabs>
	);
}
