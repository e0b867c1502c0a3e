import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { SECOND_MS } from '@domain/duration';
import type { Language } from '@domain/language';
import { type ApiError, isTransientError } from './errors/ApiError';
import { toApiError } from './errors/toApiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Once configured, it sends the session token and rejects only with `ApiError`. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export async function getJson<Body>(path: string, config?: AxiosRequestConfig): Promise<Body> {
  return (await apiClient.get<Body>(path, config)).data;
}

export async function postJson<Body>(
  path: string,
  requestBody?: unknown,
  config?: AxiosRequestConfig
): Promise<Body> {
  return (await apiClient.post<Body>(path, requestBody, config)).data;
}

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  getLanguage: () => Language;
  onServerReached: () => void;
  onTransientError: () => void;
  /** Called when the server rejects the current token. */
  onUnauthorized: (error: ApiError) => void;
}

export function configureApiClient(options: ApiClientOptions): void {
  function getAuthorizationHeader(): string | null {
    const token = options.getToken();
    return token === null ? null : `Bearer ${token}`;
  }

  function handleFailure(failure: unknown): never {
    const error = toApiError(failure);
    if (error.code === 'cancelled') throw error;

    if (isTransientError(error)) options.onTransientError();
    else options.onServerReached();

    // A late 401 for a token that has since been replaced must not end the new session.
    const sentHeader = isAxiosError(failure) ? failure.config?.headers.Authorization : null;
    if (error.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
      options.onUnauthorized(error);
    }
    throw error;
  }

  apiClient.defaults.baseURL = options.apiUrl;
  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use((request) => {
    request.headers.Authorization ??= getAuthorizationHeader();
    request.headers['Accept-Language'] = options.getLanguage();
    return request;
  });
  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use((response) => {
    options.onServerReached();
    return response;
  }, handleFailure);
}
