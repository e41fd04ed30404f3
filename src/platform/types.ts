export type Unsubscribe = () => void;

/**
 * `denied` can be requested, and includes "never requested". `blocked` changes only in the system
 * settings. Android reports `blocked` only as the result of a request.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
