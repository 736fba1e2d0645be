import { spawn, type SpawnOptions } from 'node:child_process';

export interface ChildProcessHandle {
    /** Resolves to the exit code, or to null if a signal ended the process. */
    exited: Promise<number | null>;
    isRunning(): boolean;
    stopProcess(): Promise<void>;
}

/** Starts a process that is also stopped when this one exits. */
export function startChildProcess(
    command: string,
    args: string[],
    options: SpawnOptions,
): ChildProcessHandle {
    const child = spawn(command, args, options);
    const terminateChild = () => child.kill('SIGTERM');
    process.once('exit', terminateChild);
    const exited = new Promise<number | null>((resolve, reject) => {
        child.once('exit', resolve).once('error', reject);
    }).finally(() => process.off('exit', terminateChild));

    return {
        exited,
        isRunning: () => child.exitCode === null && child.signalCode === null,
        async stopProcess() {
            terminateChild();
            await exited;
        },
    };
}
