// Each table maps a stored enum value to the label that owners see, in display order.

export const SEX_LABELS = {
	female: 'Female',
	male: 'Male',
	'neutered male': 'Neutered male',
	unknown: 'Unknown',
};

export const ANIMAL_STATUS_LABELS = { active: 'With me', rehomed: 'Rehomed', deceased: 'Deceased' };

export const WEIGHT_UNIT_LABELS = { g: 'Grams', oz: 'Ounces' };

export const HEALTH_CATEGORY_LABELS = {
	symptom: 'Symptom',
	concern: 'Concern',
	general: 'General',
};

export const SEVERITY_LABELS = { 1: 'Mild', 2: 'Moderate', 3: 'Severe' };

export const DOSE_UNIT_LABELS = { ml: 'ml', mg: 'mg', drop: 'drop', tablet: 'tablet' };

export const TASK_CATEGORY_LABELS = {
	feeding: 'Feeding',
	water: 'Water',
	hay: 'Hay',
	cleaning: 'Cleaning',
	other: 'Other',
};

export const BONDING_OUTCOME_LABELS = { good: 'Good', mixed: 'Mixed', failed: 'Failed' };

export const PREGNANCY_START_LABELS = { mating: 'Mating', noticed: 'First noticed' };

export const PREGNANCY_STATE_LABELS = { expected: 'Expecting', born: 'Born', lost: 'Lost' };

export const REMINDER_KIND_LABELS = {
	followup: 'Vet follow-up',
	medication: 'Medication',
	task: 'Care task',
	due: 'Litter due',
	custom: 'Reminder',
};

export const REMINDER_REPEAT_LABELS = { none: 'Once', daily: 'Every day' };

export const COMMON_BREEDS = [
	'American',
	'Abyssinian',
	'Teddy',
	'Peruvian',
	'Silkie',
	'Crested',
	'Rex',
	'Texel',
	'Skinny',
	'Coronet',
	'Himalayan',
	'Lunkarya',
	'Merino',
	'Alpaca',
	'Sheba',
	'Swiss',
	'Baldwin',
	'Mixed',
];

export const COMMON_SIGNS = [
	'Not eating',
	'Sneezing',
	'Diarrhoea',
	'Limping',
	'Fewer droppings',
	'Noisy breathing',
	'Hunched and quiet',
	'Crusty eyes',
	'Scratching',
	'Hair loss',
	'Drooling',
	'Blood in urine',
	'Lump',
];
