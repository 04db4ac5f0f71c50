import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Row';
import { ScreenScroll } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { formatKeyFacts, listFurtherFacts } from '@/lib/herd/animalFacts';
import { Avatar } from './Avatar';

export function AboutSheet({ animal }) {
	const herd = useHerd();
	const today = useToday();
	return (
		<Sheet title="About">
			<ScreenScroll>
				<View className="items-center gap-1">
					<Avatar animal={animal} size={104} />
					<Text variant="title" className="mt-2 w-full text-center">
						{animal.name}
					</Text>
					<Text tone="muted" className="w-full text-center">
						{formatKeyFacts(animal, herd, today)}
					</Text>
				</View>
				<Card className="gap-3 p-3.5">
					<FactList facts={listFurtherFacts(animal, herd, today)} />
				</Card>
			</ScreenScroll>
		</Sheet>
	);
}
