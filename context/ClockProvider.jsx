import { createContext, use, useEffect, useState } from 'react';
import { getLocalDay, MS_PER_MINUTE } from '@/lib/dates';

// Polling also notices a resumed app and a changed clock or time zone.
const POLL_INTERVAL_MS = 1000;

const MinuteContext = createContext(null);
const TodayContext = createContext(null);

function getCurrentMinute() {
	return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function ClockProvider({ children }) {
	const [currentMinute, setCurrentMinute] = useState(getCurrentMinute);

	useEffect(() => {
		const intervalId = setInterval(() => setCurrentMinute(getCurrentMinute()), POLL_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, []);

	return (
		<MinuteContext value={currentMinute}>
			<TodayContext value={getLocalDay(currentMinute)}>{children}</TodayContext>
		</MinuteContext>
	);
}

/** Epoch milliseconds at the start of the current minute. */
export function useCurrentMinute() {
	return use(MinuteContext);
}

export function useToday() {
	return use(TodayContext);
}
