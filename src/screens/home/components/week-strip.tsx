import { range } from 'd3-array';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import {
    addDays,
    DAYS_PER_WEEK,
    filterSessions,
    getLocalDate,
    getMondayOfWeek,
    type LocalDate,
    type Session,
} from '@/domain';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';
import type { ColorName } from '@/theme/colors';

interface WeekStripDayProps {
    date: LocalDate;
    isToday: boolean;
    hasSession: boolean;
}

function getOutlineColor({ isToday, hasSession }: WeekStripDayProps): ColorName {
    if (isToday) return 'textPrimary';
    return hasSession ? 'accent' : 'border';
}

function WeekStripDay(props: WeekStripDayProps) {
    const { date, isToday, hasSession } = props;
    const day = dayjs(date);
    const dayName = day.format('dddd D MMMM');
    return (
        <View
            accessible
            aria-label={hasSession ? t('home.practisedDay', { day: dayName }) : dayName}
            style={styles.day}
        >
            <Text
                variant={isToday ? 'labelStrong' : 'label'}
                color={isToday ? 'textPrimary' : 'textSecondary'}
                allowFontScaling={false}
            >
                {day.format('ddd')}
            </Text>
            <View style={styles.marker(getOutlineColor(props), hasSession)}>
                <Text variant="captionStrong" color={hasSession ? 'onAccent' : 'textPrimary'}>
                    {day.date()}
                </Text>
            </View>
        </View>
    );
}

export function WeekStrip({ sessions }: { sessions: Session[] }) {
    const today = useToday();
    const weekStart = getMondayOfWeek(today);
    const dates = range(DAYS_PER_WEEK).map((dayIndex) => addDays(weekStart, dayIndex));
    const sessionDates = filterSessions(sessions, { startDate: weekStart }).map((session) =>
        getLocalDate(session.startedAt),
    );
    return (
        <Row gap={4} style={styles.strip}>
            {dates.map((date) => (
                <WeekStripDay
                    key={date}
                    date={date}
                    isToday={date === today}
                    hasSession={sessionDates.includes(date)}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    strip: { justifyContent: 'space-between', paddingBottom: 4 },
    day: { flex: 1, maxWidth: theme.sizes.touchTarget, alignItems: 'center', gap: 4 },
    marker: (outlineColor: ColorName, isFilled: boolean) => ({
        width: '100%',
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.pill,
        borderWidth: 1,
        borderColor: theme.colors[outlineColor],
        backgroundColor: isFilled ? theme.colors.accent : theme.colors.background,
    }),
}));
