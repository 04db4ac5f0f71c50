// `level` and `lossPercent` are absent when the history raises no alert.
export const WEIGHT_HISTORIES = [
	{ description: 'a single entry', gramsByLocalTime: { '2026-06-01T09:00': 900 } },
	{
		description: '900 g to 820 g in a week',
		level: 'warning',
		lossPercent: 8.9,
		gramsByLocalTime: { '2026-06-01T09:00': 900, '2026-06-08T09:00': 820 },
	},
	{ description: 'a rise', gramsByLocalTime: { '2026-06-01T09:00': 900, '2026-06-08T09:00': 990 } },
	{
		description: 'a loss of exactly 5%',
		level: 'warning',
		lossPercent: 5.0,
		gramsByLocalTime: { '2026-06-01T09:00': 1000, '2026-06-08T09:00': 950 },
	},
	{
		description: 'a loss of 4.96%',
		gramsByLocalTime: { '2026-06-01T09:00': 1008, '2026-06-08T09:00': 958 },
	},
	{
		description: 'a loss of exactly 10%',
		level: 'urgent',
		lossPercent: 10.0,
		gramsByLocalTime: { '2026-06-01T09:00': 1000, '2026-06-08T09:00': 900 },
	},
	{
		description: 'a loss of 9.96%',
		level: 'warning',
		lossPercent: 9.9,
		gramsByLocalTime: { '2026-06-01T09:00': 1004, '2026-06-08T09:00': 904 },
	},
	{
		description: 'a 6% loss in five days',
		gramsByLocalTime: { '2026-06-01T09:00': 1000, '2026-06-06T09:00': 940 },
	},
	{
		description: 'a 6% loss in six days',
		level: 'warning',
		lossPercent: 6.0,
		gramsByLocalTime: { '2026-06-01T09:00': 1000, '2026-06-07T09:00': 940 },
	},
	{
		description: 'six calendar days that are under 144 hours',
		level: 'warning',
		lossPercent: 6.0,
		gramsByLocalTime: { '2026-06-01T20:00': 1000, '2026-06-07T09:00': 940 },
	},
	{
		description: 'a gap that is six days only in UTC',
		timeZone: 'America/Los_Angeles',
		gramsByLocalTime: { '2026-06-01T09:00': 1000, '2026-06-06T20:00': 940 },
	},
	{
		description: 'two small losses in consecutive weeks',
		gramsByLocalTime: {
			'2026-06-01T09:00': 1000,
			'2026-06-08T09:00': 960,
			'2026-06-15T09:00': 940,
		},
	},
	{
		description: 'daily entries',
		level: 'warning',
		lossPercent: 5.6,
		gramsByLocalTime: {
			'2026-06-01T09:00': 1000,
			'2026-06-02T09:00': 990,
			'2026-06-03T09:00': 980,
			'2026-06-04T09:00': 970,
			'2026-06-05T09:00': 960,
			'2026-06-06T09:00': 950,
			'2026-06-07T09:00': 945,
			'2026-06-08T09:00': 935,
		},
	},
	{
		description: 'entries given newest first',
		level: 'warning',
		lossPercent: 8.9,
		gramsByLocalTime: { '2026-06-08T09:00': 820, '2026-06-01T09:00': 900 },
	},
	{
		description: 'a low morning followed by a normal evening',
		gramsByLocalTime: { '2026-06-01T09:00': 900, '2026-06-08T08:00': 820, '2026-06-08T19:00': 880 },
	},
	{
		description: 'entries a year apart',
		level: 'urgent',
		lossPercent: 10.9,
		gramsByLocalTime: { '2025-06-01T09:00': 1100, '2026-06-01T09:00': 980 },
	},
	{
		description: 'a loss that was regained',
		gramsByLocalTime: { '2026-06-01T09:00': 900, '2026-06-08T09:00': 820, '2026-06-15T09:00': 890 },
	},
	{
		description: '30 g lost in each of three weeks',
		level: 'note',
		lossPercent: 8.2,
		gramsByLocalTime: {
			'2026-06-01T09:00': 1100,
			'2026-06-08T09:00': 1070,
			'2026-06-15T09:00': 1040,
			'2026-06-22T09:00': 1010,
		},
	},
	{
		description: 'a 15% loss in five days',
		level: 'note',
		lossPercent: 15.0,
		gramsByLocalTime: { '2026-06-01T09:00': 1000, '2026-06-06T09:00': 850 },
	},
	{
		description: 'a rise and then a quick loss',
		level: 'note',
		lossPercent: 12.0,
		gramsByLocalTime: {
			'2026-06-01T09:00': 900,
			'2026-06-08T09:00': 1000,
			'2026-06-11T09:00': 880,
		},
	},
	{
		description: 'a loss that has stopped but not reversed',
		level: 'note',
		lossPercent: 12.5,
		gramsByLocalTime: {
			'2026-06-01T09:00': 1000,
			'2026-06-08T09:00': 880,
			'2026-06-15T09:00': 875,
		},
	},
	{
		description: 'an 11% loss in a 100 g pup',
		level: 'note',
		lossPercent: 11.0,
		gramsByLocalTime: { '2026-06-01T09:00': 100, '2026-06-03T09:00': 89 },
	},
	{
		description: 'weekly noise',
		gramsByLocalTime: {
			'2026-06-01T09:00': 1000,
			'2026-06-08T09:00': 1025,
			'2026-06-15T09:00': 990,
			'2026-06-22T09:00': 1015,
			'2026-06-29T09:00': 980,
			'2026-07-06T09:00': 1005,
		},
	},
	{
		description: 'a maximum that is 91 days old',
		gramsByLocalTime: {
			'2026-06-01T09:00': 1100,
			'2026-08-24T09:00': 1000,
			'2026-08-31T09:00': 995,
		},
	},
];
