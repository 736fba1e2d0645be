import { useLocalSearchParams } from 'expo-router';

import { StudentScreen } from '@/screens/student';

export default function StudentRoute() {
    const { studentId } = useLocalSearchParams<{ studentId: string }>();
    return <StudentScreen studentId={studentId} />;
}
