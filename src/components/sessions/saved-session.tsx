import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import type { Putt, Session } from '@/domain';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import type { DrillAction } from './drill-button';
import { PersonTag } from './person-tag';
import { PuttRow } from './putt-row';
import { PuttSheet } from './putt-sheet';
import { SessionReport } from './session-report';
import { PageContent } from '../layout/scroll-body';
import { SectionHeader } from '../layout/section-header';

interface SavedSessionProps extends Pick<DrillAction, 'onOpenDrill'> {
    session: Session;
    putts: Putt[];
    golferSessions: readonly Session[];
    banner?: ReactNode;
}

/** A saved session's report and every putt, for its golfer or their coach. */
export function SavedSession({ banner, ...reportProps }: SavedSessionProps) {
    const { session, putts } = reportProps;
    const units = useUnits();
    const [selectedPutt, setSelectedPutt] = useState<Putt | null>(null);

    const header = (
        <PageContent>
            {banner}
            {session.runByDisplayName && (
                <PersonTag text={t('sessionDetail.runBy', { name: session.runByDisplayName })} />
            )}
            <SessionReport {...reportProps} />
            <SectionHeader title={t('sessionDetail.putts')} />
        </PageContent>
    );
    return (
        <>
            <FlashList
                data={putts}
                keyExtractor={(putt) => putt.id}
                renderItem={({ item: putt }) => (
                    <PuttRow putt={putt} units={units} onPress={() => setSelectedPutt(putt)} />
                )}
                ListHeaderComponent={header}
            />
            {selectedPutt && (
                <PuttSheet putt={selectedPutt} onClose={() => setSelectedPutt(null)} />
            )}
        </>
    );
}
