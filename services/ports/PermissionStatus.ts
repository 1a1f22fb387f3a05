/** `requestable` can show the system prompt; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';
