/** A value with subscribers, in the shape that React's `useSyncExternalStore` takes. */
export function createObservable(initialValue) {
	const listeners = new Set();
	let value = initialValue;
	return {
		getValue: () => value,
		setValue(nextValue) {
			value = nextValue;
			listeners.forEach((listener) => listener(value));
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
