import { useEffect, useState } from 'react';

import { getLocalDate, type LocalDate } from '@/domain';

import { useServices } from './use-services';

const DATE_CHECK_INTERVAL_MS = 60_000;

export function useToday(): LocalDate {
    const { deviceEvents } = useServices();
    const [today, setToday] = useState(() => getLocalDate(new Date()));

    useEffect(() => {
        const updateDate = () => setToday(getLocalDate(new Date()));
        const interval = setInterval(updateDate, DATE_CHECK_INTERVAL_MS);
        const unsubscribe = deviceEvents.onForeground(updateDate);
        return () => {
            clearInterval(interval);
            unsubscribe();
        };
    }, [deviceEvents]);

    return today;
}
