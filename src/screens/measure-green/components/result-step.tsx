import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { StatusPanel } from '@/components/feedback/status-panel';
import { ScrollBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { IconBadge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { classifyGreenSpeed, type GreenMeasurement } from '@/domain';
import { formatDecimal } from '@/helpers/format-measurements';
import { measuredStimps } from '@/helpers/measured-stimps';
import { goBack } from '@/helpers/navigation';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

function StimpCard({ stimp }: { stimp: number }) {
    const speed = t(`setup.greenSpeeds.${classifyGreenSpeed(stimp)}`);
    return (
        <Card color="accent" style={styles.card}>
            <IconBadge icon="flag" tone="onAccent" size={68} />
            <Text variant="section" color="onAccent">
                {t('setup.stimp')}
            </Text>
            <Text variant="liveValue" color="onAccent">
                {stimp}
            </Text>
            <Text variant="bodyMedium" color="onAccent" isCentered>
                {t('measure.resultMessage', { speed })}
            </Text>
        </Card>
    );
}

function MeasurementResult({ result }: { result: GreenMeasurement }) {
    const units = useUnits();
    switch (result.status) {
        case 'measured':
            return <StimpCard stimp={result.stimp} />;
        case 'outOfRange':
            return (
                <StatusPanel
                    icon="ruler"
                    title={t('measure.outOfRangeTitle', { stimp: result.stimp })}
                    message={t('measure.outOfRangeMessage', {
                        unit: t(`measure.unitNames.${units}`),
                    })}
                />
            );
        case 'inconsistent':
            return (
                <StatusPanel
                    icon="circleAlert"
                    title={t('measure.inconsistentTitle')}
                    message={t('measure.inconsistentMessage', {
                        min: formatDecimal(result.minStimp, 1),
                        max: formatDecimal(result.maxStimp, 1),
                    })}
                />
            );
    }
}

function submitStimp(stimp: number): void {
    measuredStimps.emitEvent(stimp);
    goBack();
}

interface ResultStepProps {
    result: GreenMeasurement;
    onEdit(): void;
    onRestart(): void;
}

export function ResultStep({ result, onEdit, onRestart }: ResultStepProps) {
    const footer = (
        <>
            {result.status === 'measured' ? (
                <Button
                    title={t('measure.useStimp', { stimp: result.stimp })}
                    onPress={() => submitStimp(result.stimp)}
                />
            ) : (
                <Button title={t('measure.checkDistances')} onPress={onEdit} />
            )}
            <Button title={t('measure.measureAgain')} variant="secondary" onPress={onRestart} />
        </>
    );
    return (
        <StackScreen title={t('measure.title')} footer={footer}>
            <ScrollBody>
                <MeasurementResult result={result} />
            </ScrollBody>
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
});
