import axios from 'axios';
import type {AxiosError, AxiosInstance, AxiosResponse} from 'axios';
import type {Schemas} from '../types/entities';
import {ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  serverUrl: string;
  getToken?(): string | null;
  /** Called when the server refuses the token that `getToken` still returns. */
  onUnauthorized?(): void;
}

/** Creates the axios instance. Every failure rejects with an `ApiError`. */
export function createApiClient({
  serverUrl,
  getToken,
  onUnauthorized,
}: ApiClientOptions): AxiosInstance {
  const api = axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS});

  function getAuthorizationHeader() {
    const token = getToken?.();
    return token ? `Bearer ${token}` : undefined;
  }

  api.interceptors.request.use(config => {
    config.headers.Authorization = getAuthorizationHeader();
    return config;
  });
  api.interceptors.response.use(rejectHtmlResponse, error => {
    const apiError = convertAxiosError(error);
    const usedCurrentToken =
      error.config?.headers.Authorization === getAuthorizationHeader();
    if (apiError.code === 'unauthorized' && usedCurrentToken) {
      onUnauthorized?.();
    }
    throw apiError;
  });
  return api;
}

/** A captive portal answers 200 with HTML; no API call does. */
function rejectHtmlResponse(response: AxiosResponse) {
  const contentType = String(response.headers['content-type']);
  const isUnparsedText =
    typeof response.data === 'string' && response.status !== 204;
  if (contentType.includes('html') || isUnparsedText) {
    throw new ApiError(
      'invalid_response',
      `Unexpected body with status ${response.status} and Content-Type ${contentType}`,
    );
  }
  return response;
}

function convertAxiosError({
  code,
  response,
}: AxiosError<Partial<Schemas['ErrorReply']> | undefined>) {
  if (!response) {
    return new ApiError('network_error', `No response: axios code ${code}`);
  }
  const detail = response.data?.error;
  if (typeof detail?.code !== 'string') {
    return new ApiError(
      'invalid_response',
      `Response with status ${response.status} has no error object`,
    );
  }
  return new ApiError(
    detail.code,
    detail.message,
    response.status,
    detail.fields,
  );
}
