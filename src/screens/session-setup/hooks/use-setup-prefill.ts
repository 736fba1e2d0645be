import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { SESSION_MODES, TARGET_RANGES } from '@/domain';

const { min, max } = TARGET_RANGES.metric;

/** Deep-link parameters are untrusted: an invalid value falls back to its default. */
const prefillSchema = z.object({
    mode: z.enum(SESSION_MODES).catch('free'),
    targetDistanceM: z.coerce.number().min(min).max(max).nullable().catch(null),
    planItemId: z.string().nullable().catch(null),
    studentId: z.string().nullable().catch(null),
});

export function useSetupPrefill(): z.infer<typeof prefillSchema> {
    return prefillSchema.parse(useLocalSearchParams());
}
