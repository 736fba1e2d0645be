import { useQuery } from '@tanstack/react-query';

import { getErrorCode } from '@/api/api-error';
import { NoPlans } from '@/components/coaching/no-plans';
import { InlineQueryPlaceholder } from '@/components/feedback/query-placeholder';
import { FieldError } from '@/components/forms/field-error';
import { ScrollBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { useAccount } from '@/hooks/use-account';
import { usePlans } from '@/hooks/use-plans';
import { useSyncOnFocus } from '@/hooks/use-sync';
import { t } from '@/locale';

import { CoachCard } from './components/coach-card';
import { OwnPlans } from './components/own-plans';
import { RedeemForm } from './components/redeem-form';
import { useRedeemMutation } from './hooks/use-redeem-mutation';

export function MyCoachScreen() {
    const linksQuery = useQuery(useAccount().queries.coachLinks);
    const plans = usePlans();
    const redeemMutation = useRedeemMutation();
    useSyncOnFocus();

    if (linksQuery.data?.length === 0) {
        return (
            <RedeemForm onRedeem={redeemMutation.mutateAsync}>
                <OwnPlans plans={plans} />
            </RedeemForm>
        );
    }

    const link = linksQuery.data?.[0];
    return (
        <StackScreen title={t('myCoach.title')}>
            <ScrollBody>
                {link ? <CoachCard link={link} /> : <InlineQueryPlaceholder query={linksQuery} />}
                {getErrorCode(redeemMutation.error) === 'already_linked' && (
                    <FieldError message={t('errors.already_linked')} isInset />
                )}
                <OwnPlans plans={plans} />
                {link && plans.length === 0 && <NoPlans message={t('myCoach.noPlansMessage')} />}
            </ScrollBody>
        </StackScreen>
    );
}
