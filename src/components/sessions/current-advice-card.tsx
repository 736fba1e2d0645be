import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '@/domain';
import { explainAdvice } from '@/helpers/explain-advice';
import { joinDetails, preventUnitWrap } from '@/helpers/format-text';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { type DrillAction, DrillButton } from './drill-button';
import { Card } from '../primitives/card';
import { Text } from '../primitives/text';

interface CurrentAdviceCardProps {
    caption: string;
    latestSession: Session;
    onOpenDrill?: DrillAction['onOpenDrill'];
}

export function CurrentAdviceCard({ caption, latestSession, onOpenDrill }: CurrentAdviceCardProps) {
    const units = useUnits();
    const [code = 'withinThresholds', ...otherCodes] = latestSession.advice;
    const otherTitles = joinDetails(
        ...otherCodes.map((otherCode) => t(`advice.titles.${otherCode}`)),
    );
    return (
        <Card color="accent">
            <View style={styles.text}>
                <Text variant="captionStrong" color="onAccent">
                    {caption}
                </Text>
                <Text role="heading" variant="title" color="onAccent">
                    {t(`advice.titles.${code}`)}
                </Text>
                <Text variant="bodyMedium" color="onAccent">
                    {preventUnitWrap(explainAdvice(code, latestSession, units))}
                </Text>
                {otherCodes.length > 0 && (
                    <Text variant="captionStrong" color="onAccent">
                        {t('advice.also', { titles: otherTitles })}
                    </Text>
                )}
            </View>
            {onOpenDrill && (
                <DrillButton
                    code={code}
                    session={latestSession}
                    variant="primaryOnAccent"
                    onOpenDrill={onOpenDrill}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    text: { gap: 3 },
});
