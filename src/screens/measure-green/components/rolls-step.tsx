import { range } from 'd3-array';
import { StyleSheet } from 'react-native-unistyles';

import { BallFooter } from '@/components/ball/ball-footer';
import { BallIllustration } from '@/components/ball/ball-illustration';
import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { CenteredMessage } from '@/components/feedback/centered-message';
import { TextField } from '@/components/forms/text-field';
import { FormBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { MEASUREMENT_PUTT_COUNT } from '@/domain';
import { formatQuantity, getSpeedQuantity } from '@/helpers/format-measurements';
import { useBall } from '@/hooks/use-ball';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import type { GreenMeasurementForm, MeasurementControl } from '../hooks/use-green-measurement';

interface RollFieldProps {
    control: MeasurementControl;
    rollIndex: number;
    speedMs: number;
    onRemove(): void;
}

function RollField({ control, rollIndex, speedMs, onRemove }: RollFieldProps) {
    const units = useUnits();
    const number = rollIndex + 1;
    return (
        <TextField
            control={control}
            name={`rolls.${rollIndex}.distance`}
            label={t('measure.distanceLabel', { number, unit: t(`units.distance.${units}`) })}
            placeholder={t('measure.distancePlaceholder')}
            inputMode="decimal"
            enterKeyHint="done"
            trailing={
                <Row gap={0}>
                    <Text variant="caption" color="textSecondary">
                        {formatQuantity(getSpeedQuantity(speedMs, units))}
                    </Text>
                    <IconButton
                        icon="rotateCcw"
                        label={t('measure.rollAgain', { number })}
                        onPress={onRemove}
                    />
                </Row>
            }
        />
    );
}

function PendingRoll({ number, isNext }: { number: number; isNext: boolean }) {
    return (
        <Row style={styles.pendingRoll(isNext)}>
            <Text variant="bodyStrong" color={isNext ? 'accentText' : 'textSecondary'}>
                {t(isNext ? 'measure.rollNow' : 'putt.title', { number })}
            </Text>
        </Row>
    );
}

export function RollsStep({ control, rolls, removeRoll, calculateResult }: GreenMeasurementForm) {
    const { isConnected } = useBall();
    const isSmallScreen = useIsSmallScreen();
    const hasAllRolls = rolls.length === MEASUREMENT_PUTT_COUNT;

    const footer = (
        <BallFooter needsPairing={!isConnected && !hasAllRolls}>
            <Button
                title={t('measure.calculate')}
                isDisabled={!hasAllRolls}
                onPress={calculateResult}
            />
        </BallFooter>
    );
    return (
        <StackScreen title={t('measure.title')} footer={footer}>
            <FormBody>
                {!isSmallScreen && (
                    <BallIllustration size={150} isPulsing={isConnected && !hasAllRolls} />
                )}
                <CenteredMessage
                    title={t('measure.instructionTitle')}
                    message={t('measure.instructions')}
                />
                {rolls.map(({ id, speedMs }, rollIndex) => (
                    <RollField
                        key={id}
                        control={control}
                        rollIndex={rollIndex}
                        speedMs={speedMs}
                        onRemove={() => removeRoll(rollIndex)}
                    />
                ))}
                {range(rolls.length, MEASUREMENT_PUTT_COUNT).map((rollIndex) => (
                    <PendingRoll
                        key={rollIndex}
                        number={rollIndex + 1}
                        isNext={isConnected && rollIndex === rolls.length}
                    />
                ))}
            </FormBody>
        </StackScreen>
    );
}

const styles = StyleSheet.create((theme) => ({
    pendingRoll: (isNext: boolean) => ({
        minHeight: 60,
        paddingHorizontal: theme.spacing.card,
        borderRadius: theme.radii.field,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: isNext ? theme.colors.accentText : theme.colors.border,
    }),
}));
