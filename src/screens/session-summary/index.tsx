import { useState } from 'react';

import { Button } from '@/components/buttons/button';
import { ScrollBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { Row } from '@/components/primitives/row';
import { NoActiveSession } from '@/components/sessions/no-active-session';
import type { Putt } from '@/domain';
import { goBack } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useSuspendedRecording } from '@/hooks/use-active-session';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locale';
import type { ActiveSession } from '@/storage/local-records';

import { SummaryBody } from './components/summary-body';
import { useSessionActions } from './hooks/use-session-actions';

function SessionSummary({ session, putts }: { session: ActiveSession; putts: readonly Putt[] }) {
    const { saveSession, discardSession } = useSessionActions(session);
    const discardSheet = useSheet();

    const footer = (
        <Row>
            <Button
                title={t('actions.discard')}
                variant="secondary"
                onPress={discardSheet.openSheet}
            />
            {putts.some((putt) => !putt.excluded) ? (
                <Button title={t('actions.save')} isFlexible onPress={saveSession} />
            ) : (
                <Button title={t('summary.keepPutting')} isFlexible onPress={goBack} />
            )}
        </Row>
    );
    return (
        <StackScreen title={t('summary.title')} footer={footer}>
            <ScrollBody>
                <SummaryBody session={session} putts={putts} onOpenDrill={saveSession} />
            </ScrollBody>
            {discardSheet.isOpen && (
                <ConfirmSheet
                    title={t('summary.discardTitle')}
                    message={t('summary.discardMessage')}
                    confirmTitle={t('summary.discardConfirm')}
                    onConfirm={discardSession}
                    onClose={discardSheet.closeSheet}
                />
            )}
        </StackScreen>
    );
}

export function SessionSummaryScreen() {
    const { storage } = useAccount();
    useSuspendedRecording();
    // Read once: saving removes the active session while this screen is still on display.
    const [session] = useState(() => storage.activeSession.getValue());
    const [putts] = useState(() => storage.activePutts.getItems());

    return session ? <SessionSummary session={session} putts={putts} /> : <NoActiveSession />;
}
