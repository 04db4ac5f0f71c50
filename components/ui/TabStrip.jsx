import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Less overflow than this hides only padding.
const OVERFLOW_TOLERANCE = 16;

/** `tabs` holds `{ id, label }`. When they do not fit, the strip scrolls and an arrow says so. */
export function TabStrip({ tabs, selectedId, onSelect }) {
	const scrollRef = useRef(null);
	const metricsRef = useRef({ viewWidth: Infinity, contentWidth: 0, offset: 0 });
	const [hasHiddenTabs, setHasHiddenTabs] = useState(false);

	function updateMetrics(changes) {
		const { viewWidth, contentWidth, offset } = Object.assign(metricsRef.current, changes);
		setHasHiddenTabs(contentWidth - viewWidth - offset > OVERFLOW_TOLERANCE);
	}

	return (
		<View
			className="mb-2 border-b border-raised"
			onLayout={(event) => updateMetrics({ viewWidth: event.nativeEvent.layout.width })}
		>
			<ScrollView
				ref={scrollRef}
				horizontal
				role="tablist"
				showsHorizontalScrollIndicator={false}
				contentContainerClassName="grow px-2.5"
				scrollEventThrottle={16}
				onScroll={(event) => updateMetrics({ offset: event.nativeEvent.contentOffset.x })}
				onContentSizeChange={(contentWidth) => updateMetrics({ contentWidth })}
			>
				{tabs.map(({ id, label }) => (
					<Touchable
						key={id}
						role="tab"
						aria-selected={id === selectedId}
						className={clsx(
							'min-w-11 grow items-center justify-center border-b-2 px-[5px]',
							id === selectedId ? 'border-primary' : 'border-transparent',
						)}
						onPress={() => onSelect(id)}
					>
						<Text variant="label" tone={id === selectedId ? 'primary' : 'muted'}>
							{label}
						</Text>
					</Touchable>
				))}
			</ScrollView>
			{hasHiddenTabs && (
				<IconButton
					label="More tabs"
					icon={ChevronRight}
					className="absolute inset-y-0 right-0 bg-background"
					onPress={() => scrollRef.current.scrollToEnd()}
				/>
			)}
		</View>
	);
}
