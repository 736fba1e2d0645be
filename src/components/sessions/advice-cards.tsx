import { StyleSheet } from 'react-native-unistyles';

import { ADVICE_DRILL_MODES } from '@/domain';
import { type AdvisedSession, explainAdvice } from '@/helpers/explain-advice';
import { preventUnitWrap } from '@/helpers/format-text';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { type AdviceLineProps, type DrillAction, DrillButton } from './drill-button';
import { MODE_ICONS } from './session-options';
import { IconBadge } from '../primitives/badge';
import { Card } from '../primitives/card';
import { Icon } from '../primitives/icon';
import { Row } from '../primitives/row';
import { Text } from '../primitives/text';

/** The first advice code has the highest priority, so only its card uses the accent colour. */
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
                {preventUnitWrap(explanation)}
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
});
