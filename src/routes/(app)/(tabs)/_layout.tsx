import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/layout/tab-bar';
import { useUser } from '@/hooks/use-user';

export default function TabsLayout() {
    const { role } = useUser();
    return (
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="index" />
            <Tabs.Protected guard={role === 'coach'}>
                <Tabs.Screen name="coach" />
            </Tabs.Protected>
        </Tabs>
    );
}
