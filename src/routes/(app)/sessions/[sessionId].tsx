import { useLocalSearchParams } from 'expo-router';

import { SessionDetailScreen } from '@/screens/session-detail';

export default function SessionDetailRoute() {
    const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
    return <SessionDetailScreen sessionId={sessionId} />;
}
