import type { Simulator } from './simulator/simulator';

export interface PreviewOptions {
    apiUrl?: string;
    /** The app then fills the viewport. */
    isPanelHidden?: boolean;
    /** Replaces browser storage, which is too small for benchmarks: values by store id and key. */
    memoryStorage?: Record<string, Record<string, string>>;
}

declare global {
    /** Set by a Playwright init script, before the bundle runs. */
    var rollmarkPreviewOptions: PreviewOptions | undefined;
    var rollmarkSimulator: Simulator;
}

export function readPreviewOptions(): PreviewOptions {
    return globalThis.rollmarkPreviewOptions ?? {};
}
