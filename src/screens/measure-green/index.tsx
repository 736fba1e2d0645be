import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { useSuspendedRecording } from '@/hooks/use-active-session';
import { useScreenAwake } from '@/hooks/use-screen-awake';

import { ResultStep } from './components/result-step';
import { RollsStep } from './components/rolls-step';
import { useGreenMeasurement } from './hooks/use-green-measurement';

export function MeasureGreenScreen() {
    const measurement = useGreenMeasurement();
    useScreenAwake();
    useSuspendedRecording();

    const { rolls, result, clearResult, restartMeasurement } = measurement;
    return (
        <>
            {result ? (
                <ResultStep result={result} onEdit={clearResult} onRestart={restartMeasurement} />
            ) : (
                <RollsStep {...measurement} />
            )}
            <UnsavedChangesGuard hasChanges={rolls.length > 0 && result?.status !== 'measured'} />
        </>
    );
}
