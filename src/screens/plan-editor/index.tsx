import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { LinkedStudent } from '@/components/coaching/linked-student';
import { createNextKeyProps } from '@/components/forms/input-presets';
import { TextField } from '@/components/forms/text-field';
import { EditorScreen } from '@/components/layout/editor-screen';
import type { Student } from '@/domain';
import { formatError } from '@/helpers/error-message';
import { getFirstName } from '@/helpers/names';
import { t } from '@/locale';

import { DraftItems } from './components/draft-items';
import { DraftTemplates } from './components/draft-templates';
import { useCreatePlan } from './hooks/use-create-plan';
import { type PlanDraft, planDraftSchema } from './plan-schemas';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

function PlanEditor({ student }: { student: Student }) {
    const createPlan = useCreatePlan(student.id);
    const { control, getValues, handleSubmit, setError, setFocus, setValue } = useForm<PlanDraft>({
        resolver: zodResolver(planDraftSchema),
        defaultValues: { title: '', note: '', items: [] },
    });
    const items = useWatch({ control, name: 'items' });
    const submitForm = handleSubmit((draft) =>
        createPlan(draft).catch((error) =>
            setError('root', {
                message: t('planEditor.draftKept', { reason: formatError(error) }),
            }),
        ),
    );

    /** Keeps a title or note that the coach has already typed. */
    function applyTemplate(template: PlanDraft): void {
        setValue('items', template.items, USER_EDIT);
        if (template.title && !getValues('title')) setValue('title', template.title, USER_EDIT);
        if (template.note && !getValues('note')) setValue('note', template.note, USER_EDIT);
    }

    return (
        <EditorScreen
            control={control}
            title={t('planEditor.title', { name: getFirstName(student.displayName) })}
            submitTitle={t('planEditor.send')}
            exitHref={`/students/${student.id}?view=plans`}
            onSubmit={submitForm}
        >
            <TextField
                control={control}
                name="title"
                label={t('planEditor.planTitle')}
                placeholder={t('planEditor.titlePlaceholder')}
                {...createNextKeyProps(() => setFocus('note'))}
            />
            <TextField
                control={control}
                name="note"
                label={t('setup.note')}
                placeholder={t('planEditor.notePlaceholder')}
                multiline
            />
            <DraftItems control={control} />
            {items.length === 0 && <DraftTemplates student={student} onSelect={applyTemplate} />}
        </EditorScreen>
    );
}

export function PlanEditorScreen({ studentId }: { studentId: string }) {
    return (
        <LinkedStudent studentId={studentId}>
            {(student) => <PlanEditor student={student} />}
        </LinkedStudent>
    );
}
