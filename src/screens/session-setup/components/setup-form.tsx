import { useController, useWatch } from 'react-hook-form';

import { BallFooter } from '@/components/ball/ball-footer';
import { Button } from '@/components/buttons/button';
import { Banner } from '@/components/feedback/banner';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { TextField } from '@/components/forms/text-field';
import { FormBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { Text } from '@/components/primitives/text';
import { SURFACE_OPTIONS } from '@/components/sessions/session-options';
import { formatRounds } from '@/helpers/format-plans';
import { joinDetails } from '@/helpers/format-text';
import { useBall } from '@/hooks/use-ball';
import { useSignedInUser } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { GolferField } from './golfer-field';
import { ModeField } from './mode-field';
import { NumbersCard } from './numbers-card';
import { useSetupForm } from '../hooks/use-setup-form';

export function SetupForm() {
    const { role } = useSignedInUser();
    const { isConnected } = useBall();
    const { control, planItem, submitForm } = useSetupForm();
    const surfaceField = useController({ control, name: 'surface' }).field;
    const [mode, note] = useWatch({ control, name: ['mode', 'note'] });

    const footer = (
        <BallFooter needsPairing={!isConnected}>
            <Button title={t('setup.start')} onPress={submitForm} />
        </BallFooter>
    );
    return (
        <StackScreen title={t('setup.title')} isEditor footer={footer}>
            <FormBody>
                {planItem && (
                    <Banner
                        tone="success"
                        icon="clipboardList"
                        title={joinDetails(t('setup.fromPlan'), formatRounds(planItem))}
                        message={t('setup.planRound')}
                    />
                )}
                {role === 'coach' && <GolferField control={control} />}
                <ModeField control={control} />
                <NumbersCard control={control} />
                <SegmentedControl
                    label={t('setup.surface')}
                    options={SURFACE_OPTIONS}
                    selectedValue={surfaceField.value}
                    onSelect={surfaceField.onChange}
                />
                <TextField
                    control={control}
                    name="note"
                    label={t('setup.note')}
                    placeholder={t('setup.notePlaceholder')}
                    multiline
                />
                <Text variant="caption" color="textSecondary" isCentered>
                    {t(`drills.rules.${mode}`)}
                </Text>
            </FormBody>
            <UnsavedChangesGuard hasChanges={note.trim() !== ''} />
        </StackScreen>
    );
}
