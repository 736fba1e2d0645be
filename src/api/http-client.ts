import {
    type AxiosInstance,
    type AxiosRequestConfig,
    type AxiosResponse,
    create as createAxios,
    HttpStatusCode,
} from 'axios';
import type { z } from 'zod';

import { ApiError } from './api-error';
import { errorResponseSchema } from './response-schemas';

const REQUEST_TIMEOUT_MS = 10_000;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type RequestOptions = Pick<AxiosRequestConfig, 'data' | 'params'>;

function createResponseError({ status, data }: AxiosResponse<unknown>): ApiError {
    const body = errorResponseSchema.safeParse(data);
    if (body.success) return new ApiError(body.data.code, status);

    // A proxy can return these statuses without the API's error body.
    if (status === HttpStatusCode.PayloadTooLarge) return new ApiError('request_too_large', status);
    if (status >= HttpStatusCode.InternalServerError) {
        return new ApiError('service_unavailable', status);
    }
    return new ApiError('no_connection');
}

/** Sends JSON requests. A response of the wrong shape, such as a captive portal's, is a failure. */
export class HttpClient {
    private readonly axios: AxiosInstance;

    constructor(baseUrl: string, token: string | null) {
        this.axios = createAxios({
            baseURL: baseUrl,
            headers: token === null ? {} : { Authorization: `Bearer ${token}` },
            validateStatus: null,
        });
    }

    async requestJson<Body>(
        schema: z.ZodType<Body>,
        method: Method,
        url: string,
        options?: RequestOptions,
    ): Promise<Body> {
        const response = await this.sendRequest({ method, url, ...options });
        const body = schema.safeParse(response.data);
        if (!body.success) throw new ApiError('no_connection');
        return body.data;
    }

    async requestNoContent(method: Method, url: string, options?: RequestOptions): Promise<void> {
        const response = await this.sendRequest({ method, url, ...options });
        if (response.status !== HttpStatusCode.NoContent) throw new ApiError('no_connection');
    }

    private async sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
        // The `timeout` option of axios is an idle timeout on iOS, so it does not bound a request.
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
        const response = await this.axios
            .request<unknown>({ ...config, signal: controller.signal })
            .catch(() => Promise.reject(new ApiError('no_connection')))
            .finally(() => clearTimeout(timer));

        if (response.status >= HttpStatusCode.BadRequest) throw createResponseError(response);
        return response;
    }
}
