import type { ErrorCode } from './api-client';

/** `no_connection` covers no response, a timeout, and a response that is not the server's. */
export type ApiErrorCode = ErrorCode | 'no_connection';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

export class ApiError extends Error {
    override readonly name = 'ApiError';

    constructor(
        readonly code: ApiErrorCode,
        readonly status: number | null = null,
    ) {
        super(`API request failed with code ${code}, status ${status}`);
    }

    get isRetryable(): boolean {
        const { status } = this;
        return status === null || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
    }
}

export function getErrorCode(error: unknown): ApiErrorCode {
    return error instanceof ApiError ? error.code : 'internal_error';
}

/** Treats a `not_found` rejection of `request` as success. */
export async function ignoreNotFound(request: Promise<unknown>): Promise<void> {
    try {
        await request;
    } catch (error) {
        if (getErrorCode(error) !== 'not_found') throw error;
    }
}
