import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/palette';

/** For props that take a colour value. Everything else uses the Tailwind token of the same name. */
export function usePalette() {
	return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
