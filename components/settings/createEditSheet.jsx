import { AnimalSheet } from '@/components/animal/AnimalSheet';
import { BondingSheet } from '@/components/bonding/BondingSheet';
import { GroupSheet } from '@/components/groups/GroupSheet';
import { HealthLogSheet } from '@/components/health/HealthLogSheet';
import { PregnancySheet } from '@/components/litters/PregnancySheet';
import { MedicationSheet } from '@/components/medications/MedicationSheet';
import { CustomReminderSheet } from '@/components/reminders/CustomReminderSheet';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { VisitSheet } from '@/components/visits/VisitSheet';
import { WeightSheet } from '@/components/weight/WeightSheet';

const SHEETS_BY_TYPE = {
	animal: AnimalSheet,
	bondingSession: BondingSheet,
	careTask: TaskSheet,
	group: GroupSheet,
	healthLog: HealthLogSheet,
	medication: MedicationSheet,
	pregnancy: PregnancySheet,
	reminder: CustomReminderSheet,
	vetVisit: VisitSheet,
	weightEntry: WeightSheet,
};

/** Returns `null` for a tombstone, and for a type that has no form. */
export function createEditSheet(record) {
	const RecordSheet = SHEETS_BY_TYPE[record.type];
	return RecordSheet && !record.deleted ? <RecordSheet record={record} /> : null;
}
