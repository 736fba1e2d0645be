import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useRefetchOnFocus({ refetch }: UseQueryResult): void {
    useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
