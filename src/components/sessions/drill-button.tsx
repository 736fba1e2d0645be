import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ADVICE_DRILL_MODES, type AdviceCode, type ModeAndTarget } from '@/domain';
import type { AdvisedSession } from '@/helpers/explain-advice';
import { t } from '@/locale';

import { Button } from '../buttons/button';
import type { ButtonVariant } from '../buttons/button-colors';

export interface DrillAction {
    /** The default title is `drillName`. */
    formatTitle?(drillName: string): string;
    onOpenDrill(drill: ModeAndTarget): void;
}

export interface AdviceLineProps {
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

const styles = StyleSheet.create({
    action: { alignItems: 'flex-start' },
});
