import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/layout/tab-bar';
import { useSignedInUser } from '@/hooks/use-signed-in-user';

export default function TabsLayout() {
    const { role } = useSignedInUser();
    return (
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="index" />
            <Tabs.Protected guard={role === 'coach'}>
                <Tabs.Screen name="coach" />
            </Tabs.Protected>
        </Tabs>
    );
}
