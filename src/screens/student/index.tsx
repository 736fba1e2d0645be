import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { LinkedStudent } from '@/components/coaching/linked-student';
import { UnlinkSheet } from '@/components/coaching/unlink-sheet';
import { createOptions } from '@/components/forms/option';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { StackScreen } from '@/components/layout/stack-screen';
import { Toolbar } from '@/components/layout/toolbar';
import { Row } from '@/components/primitives/row';
import type { Student } from '@/domain';
import { openSessionSetup } from '@/helpers/navigation';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locale';

import { StudentHistory } from './components/student-history';
import { StudentPlans } from './components/student-plans';
import { StudentProgress } from './components/student-progress';

const viewSchema = z.enum(['history', 'progress', 'plans']);

const VIEW_OPTIONS = createOptions(viewSchema.options, (view) => t(`student.views.${view}`));

function CoachActions({ studentId }: { studentId: string }) {
    return (
        <Row>
            <Button
                title={t('student.newPlan')}
                variant="secondary"
                isFlexible
                onPress={() => router.navigate(`/students/${studentId}/new-plan`)}
            />
            <Button
                title={t('student.runSession')}
                isFlexible
                onPress={() => openSessionSetup({ studentId })}
            />
        </Row>
    );
}

function StudentOverview({ student }: { student: Student }) {
    const view = viewSchema.catch('history').parse(useLocalSearchParams().view);
    const unlinkSheet = useSheet();
    return (
        <StackScreen
            title={student.displayName}
            action={
                <IconButton
                    icon="unlink"
                    label={t('student.unlink')}
                    onPress={unlinkSheet.openSheet}
                />
            }
            footer={<CoachActions studentId={student.id} />}
        >
            <Toolbar>
                <SegmentedControl
                    label={t('student.view')}
                    options={VIEW_OPTIONS}
                    selectedValue={view}
                    onSelect={(value) => router.setParams({ view: value })}
                />
            </Toolbar>
            {view === 'history' && <StudentHistory studentId={student.id} />}
            {view === 'progress' && <StudentProgress studentId={student.id} />}
            {view === 'plans' && <StudentPlans studentId={student.id} />}
            {unlinkSheet.isOpen && (
                <UnlinkSheet
                    linkId={student.linkId}
                    name={student.displayName}
                    message={t('student.unlinkMessage')}
                    onClose={unlinkSheet.closeSheet}
                />
            )}
        </StackScreen>
    );
}

export function StudentScreen({ studentId }: { studentId: string }) {
    return (
        <LinkedStudent studentId={studentId}>
            {(student) => <StudentOverview student={student} />}
        </LinkedStudent>
    );
}
