import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StepperField } from '@/components/forms/stepper-field';
import { TargetField } from '@/components/forms/target-field';
import { Card } from '@/components/primitives/card';
import { Divider } from '@/components/primitives/divider';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { classifyGreenSpeed, STIMP_RANGE } from '@/domain';
import { joinDetails } from '@/helpers/format-text';
import { parseDecimal } from '@/helpers/number-input';
import { t } from '@/locale';

import type { SetupControl } from '../setup-schema';

export function NumbersCard({ control }: { control: SetupControl }) {
    const [mode, stimpText] = useWatch({ control, name: ['mode', 'stimp'] });
    const stimp = parseDecimal(stimpText);
    const greenSpeed = stimp !== null && t(`setup.greenSpeeds.${classifyGreenSpeed(stimp)}`);
    return (
        <Card style={styles.card}>
            {mode === 'distance' && (
                <>
                    <TargetField control={control} name="targetDistanceM" />
                    <Divider />
                </>
            )}
            <View>
                <StepperField
                    control={control}
                    name="stimp"
                    label={t('setup.greenSpeed')}
                    hint={joinDetails(t('setup.stimp'), greenSpeed)}
                    range={STIMP_RANGE}
                />
                <Touchable
                    label={t('setup.measureGreen')}
                    onPress={() => router.navigate('/practice/measure-green')}
                    style={styles.link}
                >
                    <Text variant="captionStrong" color="accentText">
                        {t('setup.measureGreen')}
                    </Text>
                </Touchable>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.spacing.page },
    link: { justifyContent: 'center', marginBottom: -10 },
}));
