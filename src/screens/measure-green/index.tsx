import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useSuspendedRecording } from '@/hooks/use-sessions';

import { ResultStep } from './components/result-step';
import { RollsStep } from './components/rolls-step';
import { useGreenMeasurement } from './hooks/use-green-measurement';

export function MeasureGreenScreen() {
    const measurement = useGreenMeasurement();
    useScreenAwake();
    useSuspendedRecording();

    const { result, clearResult, restartMeasurement } = measurement;
    if (result)
        return <ResultStep result={result} onEdit={clearResult} onRestart={restartMeasurement} />;
    return <RollsStep {...measurement} />;
}
