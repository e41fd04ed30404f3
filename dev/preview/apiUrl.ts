const DEFAULT_API_URL = 'http://127.0.0.1:8080';

export function getApiUrl(): string {
  const configuredUrl = import.meta.env.VITE_API_URL as string | undefined;
  return new URLSearchParams(location.search).get('apiUrl') ?? configuredUrl ?? DEFAULT_API_URL;
}
