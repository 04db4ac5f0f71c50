import { clsx } from 'clsx';
import { FlatList, View } from 'react-native';
import { Divider } from './Card';
import { Spinner } from './Spinner';
import { SectionTitle } from './Text';

/**
 * A virtualized list of `items` with ids, which are undefined while they load. `getSection(item)`
 * returns `{ id, title }`, or just a title; consecutive items of one section share a heading. With
 * `isJoined`, a section's rows form one card.
 */
export function List({
	items,
	renderItem,
	getSection,
	isJoined = false,
	header,
	footer,
	empty,
	...props
}) {
	function findSection(index) {
		if (!items[index]) return null;
		const section = getSection?.(items[index]) ?? '';
		return typeof section === 'string' ? { id: section, title: section } : section;
	}

	function renderCell({ item, index }) {
		const section = findSection(index);
		const isFirst = findSection(index - 1)?.id !== section.id;
		const isLast = findSection(index + 1)?.id !== section.id;
		const joinedClassName = clsx(
			'bg-card',
			isFirst && 'rounded-t-card',
			isLast && 'mb-2.5 rounded-b-card',
		);
		return (
			<>
				{isFirst && section.title ? <SectionTitle>{section.title}</SectionTitle> : null}
				<View className={isJoined ? joinedClassName : 'mb-2.5'}>
					{isJoined && !isFirst && <Divider />}
					{renderItem(item, index)}
				</View>
			</>
		);
	}

	return (
		<FlatList
			data={items ?? []}
			renderItem={renderCell}
			ListHeaderComponent={header ? <View className="gap-2.5 pb-2.5">{header}</View> : null}
			ListEmptyComponent={items ? empty : <Spinner className="p-8" />}
			ListFooterComponent={items && footer ? <View className="gap-2.5 pt-2">{footer}</View> : null}
			contentContainerClassName="px-4 pb-8 pt-1"
			keyboardShouldPersistTaps="handled"
			initialNumToRender={8}
			maxToRenderPerBatch={6}
			windowSize={5}
			{...props}
		/>
	);
}
