import { type QueryClient, QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';

import type { Student } from '@/domain';
import type { Unsubscribe } from '@/services/device-events';
import type { StoredValue } from '@/storage/stored-value';
import type { UserStorage } from '@/storage/user-storage';

import { type QueryOptions, STUDENT_DATA_KEY } from './query-options';

/** Starts a query from `storedValue`, keeps it active, and stores each result. */
function persistQuery<Data>(
    queryClient: QueryClient,
    options: QueryObserverOptions<Data, Error, Data, Data, string[]>,
    storedValue: StoredValue<Data | null>,
): Unsubscribe {
    const initialData = storedValue.getValue() ?? undefined;
    return new QueryObserver(queryClient, { ...options, initialData }).subscribe(({ data }) => {
        if (data !== undefined) storedValue.setValue(data);
    });
}

function evictFormerStudents(
    queryClient: QueryClient,
    queries: QueryOptions,
    students: Student[],
): void {
    const studentIds = new Set<unknown>(students.map((student) => student.id));
    // Unlike `removeQueries`, `resetQueries` also clears the data of mounted observers.
    void queryClient.resetQueries({
        queryKey: [STUDENT_DATA_KEY],
        predicate: ({ queryKey: [, studentId] }) => !studentIds.has(studentId),
    });
    queryClient.setQueryData(queries.authoredPlans.queryKey, (plans) =>
        plans?.filter((plan) => studentIds.has(plan.golferId)),
    );
}

/** Persists the coaching queries in `storage`, so that their data is available offline. */
export function startPersistedQueries(
    queryClient: QueryClient,
    queries: QueryOptions,
    storage: UserStorage,
): Unsubscribe[] {
    const coachLinksSubscription = persistQuery(
        queryClient,
        queries.coachLinks,
        storage.coachLinks,
    );
    if (storage.user.getValue().role !== 'coach') return [coachLinksSubscription];

    return [
        coachLinksSubscription,
        persistQuery(queryClient, queries.students, storage.students),
        persistQuery(queryClient, queries.authoredPlans, storage.authoredPlans),
        storage.students.store.subscribe((students) =>
            evictFormerStudents(queryClient, queries, students ?? []),
        ),
    ];
}
