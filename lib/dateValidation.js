// Each function returns an error message, or `null` for a valid or unset value.

export function validatePastDay(day, today) {
	return day && day > today ? 'This date is in the future.' : null;
}

export function validatePastInstant(instant, currentTime) {
	return Date.parse(instant) > currentTime ? 'This date and time is in the future.' : null;
}

export function validateFutureInstant(instant, currentTime) {
	return new Date(instant) <= currentTime ? 'This date and time has already passed.' : null;
}
