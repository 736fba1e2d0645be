import type { CrashReporter } from '@/services/crash-reporter';

export class RecordingCrashReporter implements CrashReporter {
    userId: string | null = null;
    readonly errors: Error[] = [];

    setUserId(userId: string | null): void {
        this.userId = userId;
    }

    recordError(error: Error): void {
        this.errors.push(error);
    }
}
