import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';

/** A centred column inside the safe area. A tab bar, when there is one, covers the bottom inset. */
export function Screen({ hasTabBar = false, children }) {
	const insets = useSafeAreaInsets();
	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }}
		>
			{/* On iOS a scroll view with inputs adjusts its own insets, which also works inside a page sheet. */}
			<KeyboardAvoidingView
				behavior="padding"
				enabled={Platform.OS === 'android'}
				className="w-full max-w-column flex-1 self-center"
			>
				{children}
			</KeyboardAvoidingView>
		</View>
	);
}

export function ScreenScroll({ className = 'gap-4', ...props }) {
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerClassName={clsx('px-4 pb-8 pt-2', className)}
			{...props}
		/>
	);
}

/** The large title of a tab. `children` are its actions. */
export function TitleBar({ title, children }) {
	return (
		<View className="min-h-[68px] flex-row flex-wrap items-center gap-1 pb-2 pl-4 pr-2 pt-4">
			<Text role="heading" variant="display" className="grow">
				{title}
			</Text>
			{children}
		</View>
	);
}

export function HeaderBar({ title, leading, trailing }) {
	return (
		<View className="flex-row items-center gap-2 px-2 pb-1 pt-2">
			{leading}
			<View className="flex-1">
				{title ? (
					<Text role="heading" variant="heading" numberOfLines={1} className="text-center">
						{title}
					</Text>
				) : null}
			</View>
			<View className="min-w-11 flex-row justify-center">{trailing}</View>
		</View>
	);
}

export function navigateBack() {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}

export function BackBar({ title, children }) {
	return (
		<HeaderBar
			title={title}
			leading={<IconButton label="Back" icon={ChevronLeft} size={28} onPress={navigateBack} />}
			trailing={children}
		/>
	);
}
