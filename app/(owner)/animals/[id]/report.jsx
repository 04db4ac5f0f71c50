import { AnimalRoute } from '@/components/animal/AnimalRoute';
import { ExportScreen } from '@/components/export/ExportScreen';

export default function ReportRoute() {
	return <AnimalRoute screen={ExportScreen} />;
}
