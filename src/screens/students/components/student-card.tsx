import { router } from 'expo-router';

import { RowCard } from '@/components/buttons/row-card';
import { Avatar } from '@/components/primitives/badge';
import { Text } from '@/components/primitives/text';
import { type AdviceCode, isPastDue, type LocalDate, type Student } from '@/domain';
import { joinPhrases } from '@/helpers/format-text';
import { t } from '@/locale';
import type { ColorName } from '@/theme/colors';

import { describeActivity } from '../student-activity';

function describeAdvice([code, ...otherCodes]: AdviceCode[]): { text: string; color: ColorName } {
    if (!code) return { text: t('history.emptyTitle'), color: 'textSecondary' };

    const title = t(`advice.titles.${code}`);
    return {
        text:
            otherCodes.length > 0
                ? t('students.moreAdvice', { title, count: otherCodes.length })
                : title,
        color: code === 'withinThresholds' ? 'accentText' : 'textPrimary',
    };
}

export function StudentCard({ student, today }: { student: Student; today: LocalDate }) {
    const activity = describeActivity(student, today);
    const advice = describeAdvice(student.lastSession?.advice ?? []);
    const overdueText = isPastDue(student.nextDueDate, today) && t('students.planOverdue');
    return (
        <RowCard
            label={joinPhrases(student.displayName, activity.text, advice.text, overdueText)}
            leading={<Avatar name={student.displayName} />}
            onPress={() => router.navigate(`/students/${student.id}`)}
        >
            <Text variant="rowTitle" numberOfLines={2}>
                {student.displayName}
            </Text>
            <Text variant="caption" color={activity.isInactive ? 'warning' : 'textSecondary'}>
                {activity.text}
            </Text>
            <Text variant="caption" color={advice.color}>
                {advice.text}
            </Text>
            {overdueText && (
                <Text variant="captionStrong" color="warning">
                    {overdueText}
                </Text>
            )}
        </RowCard>
    );
}
