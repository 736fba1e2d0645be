import { useLocalSearchParams } from 'expo-router';

import { StudentSessionScreen } from '@/screens/student-session';

export default function StudentSessionRoute() {
    const { studentId, sessionId } = useLocalSearchParams<{
        studentId: string;
        sessionId: string;
    }>();
    return <StudentSessionScreen studentId={studentId} sessionId={sessionId} />;
}
