import { hideAsync } from 'expo-splash-screen';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { createApiClient } from '@/api/client';
import { initializeDatabase } from '@/store/database';

export const ServicesPromiseContext = createContext(null);
const ServicesContext = createContext(null);

/** Adds the open `database` and the `api` client, with its stored session loaded, to `services`. */
export async function initializeServices(services) {
	const database = await initializeDatabase(await services.openDatabase());
	const api = createApiClient(services);
	await api.loadSession();
	return { ...services, api, database };
}

/** Renders `children` once the services are ready, and throws their error to the error boundary. */
export function ServicesProvider({ children }) {
	const servicesPromise = use(ServicesPromiseContext);
	// State rather than Suspense, which holds its fallback for at least 300 ms.
	const [result, setResult] = useState({});

	useEffect(() => {
		servicesPromise
			.then(
				(services) => setResult({ services }),
				(error) => setResult({ error }),
			)
			.finally(hideAsync);
	}, [servicesPromise]);

	if (result.error) throw result.error;
	return result.services && <ServicesContext value={result.services}>{children}</ServicesContext>;
}

export function useServices() {
	return use(ServicesContext);
}

/** Returns `null` when no one is signed in. */
export function useSignedInOwner() {
	const { api } = useServices();
	return useSyncExternalStore(api.subscribeToOwner, api.getOwner);
}
