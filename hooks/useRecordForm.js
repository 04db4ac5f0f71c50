import { useState } from 'react';
import { useAccount } from '@/context/AccountProvider';
import { createId } from '@/device/ids';
import { RECORD_TYPES } from '@/schemas/recordTypes';
import { useSchemaForm } from './useSchemaForm';

/**
 * A form that edits `record`, or adds one of `type` from `newRecord`. `extraValues` holds the fields
 * that only the form has. The id is fixed when the form opens, so saving twice writes one record.
 */
export function useRecordForm({
	type,
	record,
	newRecord,
	extraValues,
	schema = RECORD_TYPES[type].schema,
	validate,
}) {
	const { store } = useAccount();
	const [id] = useState(() => record?.id ?? createId());
	const [defaultValues] = useState({ ...(record ?? newRecord), ...extraValues });
	const form = useSchemaForm({ schema, defaultValues, validate });

	async function saveRecord(fields) {
		await store.saveRecords([{ ...fields, type, id }]);
	}

	return { form, id, saveRecord };
}
