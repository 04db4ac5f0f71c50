import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Notice } from '@/components/ui/Notice';
import { VET_DISCLAIMER } from '@/constants/messages';

export function VetDisclaimer() {
	return <Notice icon={Stethoscope} message={VET_DISCLAIMER} />;
}
