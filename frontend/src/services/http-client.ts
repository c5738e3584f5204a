import {
  type AddressTranslations,
  type ErrorBody,
  problem,
  PROBLEMS,
  Refusal,
  TRANSLATIONS,
} from '@carpool/common';
import { type AxiosResponse, create } from 'axios';
import { type ApiCall, type ApiClient, Unreachable } from './api-client';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** The token and language at the moment of a call. */
export type Credentials = () => { token: string | null; language: string };

/** Takes the translations that came with a reply or a notice, before it is shown. */
export type Learn = (translations?: AddressTranslations) => void;

function toRefusal({
  data,
  status,
}: AxiosResponse<Partial<ErrorBody>>): Refusal {
  if (data?.code && data.code in PROBLEMS)
    return new Refusal(data as ErrorBody);
  // A proxy's own page, or a code from a newer server.
  return new Refusal(
    problem(status >= 500 ? 'service_unavailable' : 'server_error'),
  );
}

export function createHttpClient(
  baseURL: string,
  credentials: Credentials,
  learn: Learn,
): ApiClient {
  const http = create({ baseURL, validateStatus: null });
  return async <Reply>({ method, path, query, body, key }: ApiCall) => {
    const { token, language } = credentials();
    const response = await http
      .request({
        method,
        url: path,
        params: query,
        data: body,
        timeout: body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
        headers: {
          Authorization: token ? `Bearer ${token}` : undefined,
          'Accept-Language': language,
          'Idempotency-Key': key,
          Prefer: TRANSLATIONS,
        },
      })
      .catch(() => Promise.reject(new Unreachable()));
    if (response.status >= 400) throw toRefusal(response);
    if (!response.data?.[TRANSLATIONS]) return response.data as Reply;
    const { [TRANSLATIONS]: translations, ...reply } = response.data;
    // A late reply to an earlier session must leave nothing on the phone.
    if (token === credentials().token) learn(translations);
    return reply as Reply;
  };
}
