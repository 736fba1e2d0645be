import type { Simulator } from './simulator/simulator';

export interface PreviewOptions {
    apiUrl?: string;
    /** The app then fills the viewport. */
    isPanelHidden?: boolean;
    /** For more data than browser storage holds. Nothing then survives a reload. */
    usesMemoryStorage?: boolean;
}

declare global {
    /** Set by a Playwright init script, before the bundle runs. */
    var rollmarkPreviewOptions: PreviewOptions | undefined;
    var rollmarkSimulator: Simulator;
}

export function readPreviewOptions(): PreviewOptions {
    return globalThis.rollmarkPreviewOptions ?? {};
}
