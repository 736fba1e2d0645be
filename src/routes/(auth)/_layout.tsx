import { Redirect, Stack } from 'expo-router';
import { useStore } from 'zustand';

import { useAppStores } from '@/hooks/use-services';

export default function SignedOutLayout() {
    const { account } = useStore(useAppStores().auth.store);
    if (account) return <Redirect href="/" />;
    return <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />;
}
