import { useLocalSearchParams } from 'expo-router';

import { PlanEditorScreen } from '@/screens/plan-editor';

export default function PlanEditorRoute() {
    const { studentId } = useLocalSearchParams<{ studentId: string }>();
    return <PlanEditorScreen studentId={studentId} />;
}
