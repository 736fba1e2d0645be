import { useCallback, useState } from 'react';

import { GreenPlot } from '@/components/charts/green-plot';
import { PageContent } from '@/components/layout/scroll-body';
import { Toolbar } from '@/components/layout/toolbar';
import { VirtualList } from '@/components/layout/virtual-list';
import { Fill } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { AveragesRow } from '@/components/sessions/putt-row';
import { clampToRange, type ModeAndTarget, isDrillComplete, type Putt } from '@/domain';
import { useAccount } from '@/hooks/use-account';
import { useActivePutts } from '@/hooks/use-active-session';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { ActivePuttSheet } from './active-putt-sheet';
import { SessionProgress } from './session-progress';
import { SwipeablePuttRow } from './swipeable-putt-row';
import { useNextFrameValue } from '../hooks/use-next-frame-value';

/** Height in points of the progress row, the averages row and three putt rows. */
const RESERVED_HEIGHT = 212;
const MIN_PLOT_HEIGHT = 132;
const MAX_PLOT_HEIGHT = 280;

interface ListHeaderProps {
    putts: readonly Putt[];
    session: ModeAndTarget;
    listHeight: number;
}

function ListHeader({ putts, session, listHeight }: ListHeaderProps) {
    const units = useUnits();
    const plotHeight = clampToRange(listHeight - RESERVED_HEIGHT, MIN_PLOT_HEIGHT, MAX_PLOT_HEIGHT);
    return (
        <>
            <Toolbar>
                <GreenPlot
                    putts={putts}
                    targetDistanceM={session.targetDistanceM}
                    emphasis="latestPutt"
                    height={plotHeight}
                />
                <SessionProgress putts={putts} mode={session.mode} />
            </Toolbar>
            <AveragesRow putts={putts} units={units} />
        </>
    );
}

function NoPutts() {
    return (
        <PageContent>
            <Text variant="caption" color="textSecondary" isCentered>
                {t('live.emptyList')}
            </Text>
        </PageContent>
    );
}

export function PuttList({ session }: { session: ModeAndTarget }) {
    const { liveSession, storage } = useAccount();
    // Delayed, so that the card shows a new putt without waiting for the plot and the list.
    const putts = useNextFrameValue(useActivePutts());
    const units = useUnits();
    const { height, onLayout } = useLayoutSize();
    const [selectedPuttId, setSelectedPuttId] = useState<string | null>(null);
    const selectedPutt = putts.find((putt) => putt.id === selectedPuttId);

    // If the putt is unchanged, opens its sheet, which displays the restore blocker.
    const toggleExclusion = useCallback(
        (puttId: string) => {
            const previousPutt = storage.activePutts.findItem(puttId);
            liveSession.toggleExclusion(puttId);
            if (storage.activePutts.findItem(puttId) === previousPutt) setSelectedPuttId(puttId);
        },
        [liveSession, storage],
    );

    return (
        <Fill onLayout={onLayout}>
            <VirtualList
                data={[...putts].reverse()}
                keyExtractor={(putt) => putt.id}
                renderItem={({ item: putt }) => (
                    // The key resets the swipe state when FlashList recycles the row.
                    <SwipeablePuttRow
                        key={putt.id}
                        putt={putt}
                        units={units}
                        onOpen={setSelectedPuttId}
                        onToggle={toggleExclusion}
                    />
                )}
                ListHeaderComponent={
                    <ListHeader putts={putts} session={session} listHeight={height} />
                }
                ListEmptyComponent={NoPutts}
            />
            {selectedPutt && (
                <ActivePuttSheet
                    putt={selectedPutt}
                    isDrillComplete={isDrillComplete(putts, session.mode)}
                    onClose={() => setSelectedPuttId(null)}
                />
            )}
        </Fill>
    );
}
