import { useController } from 'react-hook-form';

import { SummaryRowCard } from '@/components/buttons/summary-row-card';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { Avatar } from '@/components/primitives/badge';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { sortByName } from '@/helpers/names';
import { useStudentsQuery } from '@/hooks/use-coaching';
import { useSheet } from '@/hooks/use-sheet';
import { useSignedInUser } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import type { SetupControl } from '../setup-schema';

export function GolferField({ control }: { control: SetupControl }) {
    const coach = useSignedInUser();
    const students = useStudentsQuery().data ?? [];
    const { value: student, onChange } = useController({ control, name: 'student' }).field;
    const { isOpen, openSheet, closeSheet } = useSheet();
    const golfer = student ?? coach;
    const options = [
        { value: coach.id, label: t('setup.myself') },
        ...sortByName(students).map(({ id, displayName }) => ({ value: id, label: displayName })),
    ];

    return (
        <>
            <SummaryRowCard
                caption={t('setup.golfer')}
                title={student?.displayName ?? t('setup.myself')}
                leading={<Avatar name={golfer.displayName} />}
                trailing={<Icon name="chevronsUpDown" color="textSecondary" size={18} />}
                onPress={openSheet}
            />
            {isOpen && (
                <ChoiceSheet
                    label={t('setup.chooseGolfer')}
                    options={options}
                    selectedValue={golfer.id}
                    onSelect={(golferId) =>
                        onChange(students.find(({ id }) => id === golferId) ?? null)
                    }
                    onClose={closeSheet}
                >
                    {students.length === 0 && (
                        <Text color="textSecondary">{t('setup.noStudents')}</Text>
                    )}
                </ChoiceSheet>
            )}
        </>
    );
}
