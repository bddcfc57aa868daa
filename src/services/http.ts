import axios, { type AxiosRequestConfig } from 'axios';
import { problemOf, type ApiProblem } from './apiProblem';
import { BACKEND_URL } from './backendAddress';

export type Reply<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiProblem };

const client = axios.create({
    baseURL: BACKEND_URL,
    timeout: 10_000,
    transitional: { clarifyTimeoutError: true },
    // A Wi-Fi sign-in page answers 200 too, and must fail here rather than pass for data.
    transformResponse: (body: string, _headers, status = 0) => (status >= 400 ? parseRefusal(body) : JSON.parse(body || 'null')),
    validateStatus: (status) => status < 300 || status === 304,
});

function parseRefusal(body: string): unknown {
    try {
        return JSON.parse(body);
    } catch {
        return undefined;
    }
}

export function setBearerToken(token: string | null): void {
    client.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** Never rejects. A reply with no body, such as a 304, has `null` for its data. */
export function callBackend<Data>(request: AxiosRequestConfig): Promise<Reply<Data>> {
    return client.request<Data>(request).then(
        ({ data }) => ({ data }),
        (error: unknown) => ({ error: problemOf(error) })
    );
}
