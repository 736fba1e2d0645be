import { router } from 'expo-router';

import { TouchableCard } from '@/components/primitives/card';
import { Chevron } from '@/components/primitives/chevron';
import { FigureGrid } from '@/components/primitives/figure';
import { Fill, Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { listTrendFigures } from '@/components/sessions/trend-figures';
import { getLocalDate, type Session } from '@/domain';
import { formatRelativeDay } from '@/helpers/format-dates';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { capitalizeText, joinDetails, joinPhrases } from '@/helpers/format-text';
import { useUnits } from '@/hooks/use-signed-in-user';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';

const FIGURE_COUNT = 3;

export function LastSessionCard({ session }: { session: Session }) {
    const { id, puttCount, score, startedAt } = session;
    const day = formatRelativeDay(getLocalDate(startedAt), useToday());
    const caption = joinDetails(t('home.lastSession'), capitalizeText(day));
    const title = formatModeAndTarget(session, useUnits());
    const puttCountFigure = { label: t('statistics.puttCount'), value: String(puttCount) };
    const figures = [...listTrendFigures(session), puttCountFigure].slice(0, FIGURE_COUNT);

    return (
        <TouchableCard
            label={joinPhrases(
                caption,
                title,
                score !== null && t('summary.scoreLabel', { score }),
            )}
            onPress={() => router.navigate(`/sessions/${id}`)}
        >
            <Row>
                <Fill>
                    <Text variant="label" color="textSecondary">
                        {caption}
                    </Text>
                    <Text variant="rowTitle">{title}</Text>
                </Fill>
                {score === null ? (
                    <Chevron />
                ) : (
                    <Text variant="title">
                        {score}
                        <Text
                            variant="bodyStrong"
                            color="textSecondary"
                        >{` ${t('summary.outOf')}`}</Text>
                    </Text>
                )}
            </Row>
            <FigureGrid figures={figures} />
        </TouchableCard>
    );
}
