export interface CrashReporter {
    setUserId(userId: string | null): void;
    recordError(error: Error): void;
}

/** The operations that can fail. A fixed list keeps user data out of reports. */
type Operation = 'bluetooth' | 'export' | 'render' | 'storage' | 'sync' | 'tokenStore';

const IDENTIFIER_PATTERN = /^\w{1,40}$/;

function getReportableCode(error: Error): string {
    const code = 'code' in error ? String(error.code) : '';
    return IDENTIFIER_PATTERN.test(code) ? code : 'none';
}

function getStackFrames(error: Error): string[] {
    const stackWithoutMessage = (error.stack ?? '').replace(error.message, '');
    return stackWithoutMessage.split('\n').filter((line) => /^\s+at /.test(line));
}

/**
 * Reports the class, code and stack frames of `cause`. Its message and other properties are left
 * out, because libraries put request bodies, tokens and device ids in them.
 */
export function reportFailure(reporter: CrashReporter, operation: Operation, cause: unknown): void {
    const error = cause instanceof Error ? cause : new Error();
    const report = new Error(
        `${operation} failed: ${error.name}, code ${getReportableCode(error)}`,
    );
    report.stack = [`Error: ${report.message}`, ...getStackFrames(error)].join('\n');
    reporter.recordError(report);
}
