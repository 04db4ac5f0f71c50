import { useState } from 'react';
import { useAccount } from '@/context/AccountProvider';
import { createId } from '@/device/ids';
import { RECORD_TYPES } from '@/schemas/recordTypes';
import { useSchemaForm } from './useSchemaForm';

/**
 * A form that edits `record`, or adds one of `type` from `newRecord`. `extraValues` adds to or replaces
 * those initial values. The id is fixed when the form opens, so saving twice writes one record.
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

	/** Omits what the owner left alone, so that a change synced while the form was open survives. */
	function pickChanges(fields) {
		const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(record?.[name]);
		return Object.fromEntries(Object.entries(fields).filter(isChanged));
	}

	/** `relatedEdits` are saved in the same transaction. */
	async function saveRecord(fields, relatedEdits = []) {
		await store.saveRecords([{ ...pickChanges(fields), type, id }, ...relatedEdits]);
	}

	return { form, id, pickChanges, saveRecord };
}
