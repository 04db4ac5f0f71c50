export const VET_DISCLAIMER =
	'Cavy Keep helps you stay organised and notice changes. It does not replace a vet. If you are worried, contact a qualified vet.';
