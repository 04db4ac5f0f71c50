import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/context/ServicesProvider';

export function useNotificationRouting() {
	const { notifications } = useServices();
	useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
}
