import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initializeServices, ServicesPromiseContext } from './context/ServicesProvider';
import { routeContext } from './routes';

/** Registers the app. `services` holds `apiUrl` and the members of `deviceServices`. */
export function startApp(services) {
	preventAutoHideAsync();
	// Started before the first render, so that the database opens while React loads the routes.
	const servicesPromise = initializeServices(services);

	registerRootComponent(function App() {
		return (
			<ServicesPromiseContext value={servicesPromise}>
				<ExpoRoot context={routeContext} />
			</ServicesPromiseContext>
		);
	});
}
