import type { ErrorCode } from '@/api/api-client';
import { ApiError } from '@/api/api-error';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
    validation_failed: 422,
    unauthorized: 401,
    invalid_credentials: 401,
    email_taken: 409,
    wrong_password: 403,
    too_many_attempts: 429,
    not_found: 404,
    method_not_allowed: 405,
    request_too_large: 413,
    coach_role_required: 403,
    coach_link_inactive: 403,
    ownership_mismatch: 403,
    id_conflict: 409,
    invite_code_expired: 410,
    invite_code_used: 409,
    invite_code_not_found: 404,
    invite_code_own: 409,
    already_linked: 409,
    service_unavailable: 503,
    internal_error: 500,
};

export function createApiError(code: ErrorCode): ApiError {
    return new ApiError(code, STATUS_BY_ERROR_CODE[code]);
}
