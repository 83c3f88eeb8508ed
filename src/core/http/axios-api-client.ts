import axios from 'axios';
import { err } from 'neverthrow';

import type { ApiClient } from './api-client';
import { readResponse } from './read-response';

const REQUEST_TIMEOUT_MS = 8000;

export function createAxiosApiClient(apiUrl: string): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    // React Native sends cookies by default, which could identify the device.
    withCredentials: false,
  });

  return {
    send: ({ method, path, body, responseSchema }) =>
      http.request<unknown>({ method, url: path, data: body }).then(
        (response) => readResponse(response, responseSchema),
        () => err({})
      ),
  };
}
