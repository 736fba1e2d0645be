import { Redirect, Stack } from 'expo-router';
import { useStore } from 'zustand';

import { AccountProviders } from '@/components/layout/account-providers';
import { useAppStores } from '@/hooks/use-services';
import { useSessionFeedback } from '@/hooks/use-session-feedback';
import { useSignedInUser } from '@/hooks/use-signed-in-user';

/** Adds the tabs to the back stack of a deep link. */
export const unstable_settings = { anchor: '(tabs)' };

const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

/** The full-screen back gesture would conflict with the drag that selects a chart's week. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

function SignedInStack() {
    const { role } = useSignedInUser();
    // Mounted in the layout, because recording continues when Live Putting is closed.
    useSessionFeedback();
    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="practice/setup" options={SLIDE_UP} />
            <Stack.Screen name="practice/live" options={{ ...SLIDE_UP, gestureEnabled: false }} />
            <Stack.Protected guard={role === 'coach'}>
                <Stack.Screen name="students/[studentId]/index" options={EDGE_SWIPE_ONLY} />
                <Stack.Screen name="students/[studentId]/new-plan" options={SLIDE_UP} />
                <Stack.Screen name="students/[studentId]/sessions/[sessionId]" />
            </Stack.Protected>
        </Stack>
    );
}

export default function SignedInLayout() {
    const { account, lastSignOut } = useStore(useAppStores().auth.store);
    if (!account) return <Redirect href={lastSignOut ? '/sign-in' : '/sign-up'} />;

    return (
        <AccountProviders key={account.storage.userId} account={account}>
            <SignedInStack />
        </AccountProviders>
    );
}
