import { RecordingCrashReporter } from '@test/recording-crash-reporter';

import { reportFailure } from './crash-reporter';

function createReport(cause: unknown) {
    const reporter = new RecordingCrashReporter();
    reportFailure(reporter, 'sync', cause);
    return reporter.errors[0];
}

it('keeps the class and the stack frames, without the message', () => {
    const stack = 'TypeError: alex@example.com\n    at sendBatch (index.bundle:1:20)';

    const report = createReport(Object.assign(new TypeError('alex@example.com'), { stack }));

    expect(report?.stack).toBe(
        'Error: sync failed: TypeError, code none\n    at sendBatch (index.bundle:1:20)',
    );
});

it('leaves out a code that is not an identifier', () => {
    const report = createReport(Object.assign(new Error(), { code: 'C4:7F:51:0B:4F:2A' }));

    expect(report?.message).toBe('sync failed: Error, code none');
});

it('leaves out a thrown value that is not an Error', () => {
    expect(createReport('alex@example.com')?.message).toBe('sync failed: Error, code none');
});
