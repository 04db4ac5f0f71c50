/** For each `tone`: its palette colour, its text class and the class of the tint behind it. */
export const TONES = {
	default: { colour: 'foreground', text: 'text-foreground', tint: 'bg-card' },
	muted: { colour: 'mutedForeground', text: 'text-muted-foreground', tint: 'bg-raised' },
	primary: { colour: 'primary', text: 'text-primary', tint: 'bg-primary-tint' },
	onPrimary: { colour: 'primaryForeground', text: 'text-primary-foreground', tint: 'bg-primary' },
	warning: { colour: 'warning', text: 'text-warning', tint: 'bg-warning-tint' },
	danger: { colour: 'danger', text: 'text-danger', tint: 'bg-danger-tint' },
	onMedia: { colour: 'mediaForeground', text: 'text-media-foreground', tint: 'bg-scrim' },
};
