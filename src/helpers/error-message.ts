import { type ApiErrorCode, getErrorCode } from '@/api/api-error';
import { t } from '@/locale';

export function formatErrorCode(code: ApiErrorCode): string {
    return t(`errors.${code}`);
}

export function formatError(error: unknown): string {
    return formatErrorCode(getErrorCode(error));
}
