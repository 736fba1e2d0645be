import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ADVICE_DRILL_MODES, type AdviceCode, type Exercise } from '@/domain';
import { type AdvisedSession, explainAdvice } from '@/helpers/explain-advice';
import { useUnits } from '@/hooks/use-user';
import { t } from '@/locale';

import { MODE_ICONS } from './session-options';
import { Button } from '../buttons/button';
import type { ButtonVariant } from '../buttons/button-colors';
import { IconBadge } from '../primitives/badge';
import { Card } from '../primitives/card';
import { Icon } from '../primitives/icon';
import { Row } from '../primitives/row';
import { Text } from '../primitives/text';

/** The first line of advice is the one to act on, so only its card has the accent. */
const FIRST_CARD = {
    card: 'accent',
    badge: 'onAccent',
    text: 'onAccent',
    button: 'primaryOnAccent',
} as const;
const LATER_CARD = {
    card: 'surface',
    badge: 'accent',
    text: 'textPrimary',
    button: 'secondary',
} as const;

export interface DrillAction {
    /** Without it, the button shows the drill's name. */
    formatTitle?(drillName: string): string;
    onOpenDrill(exercise: Exercise): void;
}

interface AdviceLineProps {
    code: AdviceCode;
    session: AdvisedSession;
}

export function DrillButton({
    code,
    session,
    variant,
    formatTitle,
    onOpenDrill,
}: AdviceLineProps & DrillAction & { variant: ButtonVariant }) {
    const mode = ADVICE_DRILL_MODES[code];
    const drillName = t(`drills.names.${mode}`);
    return (
        <View style={styles.action}>
            <Button
                title={formatTitle?.(drillName) ?? drillName}
                trailingIcon="arrowRight"
                variant={variant}
                isCompact
                onPress={() => onOpenDrill({ mode, targetDistanceM: session.targetDistanceM })}
            />
        </View>
    );
}

function AdviceCard({ code, session, ...drillAction }: AdviceLineProps & DrillAction) {
    const explanation = explainAdvice(code, session, useUnits());
    const colors = code === session.advice[0] ? FIRST_CARD : LATER_CARD;
    return (
        <Card color={colors.card}>
            <Row>
                <IconBadge
                    icon={
                        code === 'withinThresholds' ? 'check' : MODE_ICONS[ADVICE_DRILL_MODES[code]]
                    }
                    tone={colors.badge}
                />
                <Text role="heading" variant="section" color={colors.text}>
                    {t(`advice.titles.${code}`)}
                </Text>
            </Row>
            <Text variant="bodyMedium" color={colors.text}>
                {explanation}
            </Text>
            <Row gap={8} style={styles.tip}>
                <Icon name="lightbulb" color={colors.text} size={18} />
                <Text variant="caption" color={colors.text}>
                    {t(`advice.tips.${code}`)}
                </Text>
            </Row>
            <DrillButton code={code} session={session} variant={colors.button} {...drillAction} />
        </Card>
    );
}

/** Every line of a session's advice, each with its evidence, a tip and its drill. */
export function AdviceCards({
    session,
    ...drillAction
}: { session: AdvisedSession } & DrillAction) {
    return session.advice.map((code) => (
        <AdviceCard key={code} code={code} session={session} {...drillAction} />
    ));
}

const styles = StyleSheet.create({
    tip: { alignItems: 'flex-start' },
    action: { alignItems: 'flex-start' },
});
