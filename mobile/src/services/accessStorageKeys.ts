/** In secure storage: the name of the recovery method, never the phrase or the contact. */
export const RECOVERY_METHOD_STORAGE_KEY = 'recovery.method';

/** In cache storage: the deviceId of an approval request, which can outlast several app starts. */
export const PENDING_DEVICE_STORAGE_KEY = 'pendingDeviceId';

/** In cache storage: the userId whose language choice has not reached the server. */
export const UNSAVED_LANGUAGE_STORAGE_KEY = 'unsavedLanguageUserId';
