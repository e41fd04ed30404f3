export interface AppConfig {
  /** Root URL of the server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}
