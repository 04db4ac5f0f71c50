import Carrot from 'lucide-react-native/icons/carrot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Droplet from 'lucide-react-native/icons/droplet';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wheat from 'lucide-react-native/icons/wheat';

export const CATEGORY_ICONS = {
	feeding: Carrot,
	water: Droplet,
	hay: Wheat,
	cleaning: Sparkles,
	other: ClipboardList,
};
