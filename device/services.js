import { openDatabase } from './database';
import { notifications } from './notifications';
import { createPhotoFiles } from './photoFiles';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

/** With `apiUrl`, these are the `services` that `startApp` takes. */
export const deviceServices = {
	openDatabase,
	tokenStorage,
	createPhotoFiles,
	notifications,
	sharing,
};
