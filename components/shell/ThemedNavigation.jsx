import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { usePalette } from '@/components/ui/usePalette';
import { PALETTES } from '@/constants/palette';

function createNavigationTheme(palette) {
	const { primary, background, foreground, raised, danger } = palette;
	return {
		...DefaultTheme,
		dark: palette === PALETTES.dark,
		colors: {
			primary,
			background,
			card: background,
			text: foreground,
			border: raised,
			notification: danger,
		},
	};
}

export function ThemedNavigation({ children }) {
	const palette = usePalette();
	const theme = useMemo(() => createNavigationTheme(palette), [palette]);
	return (
		<ThemeProvider value={theme}>
			{children}
			<StatusBar style="auto" />
		</ThemeProvider>
	);
}
