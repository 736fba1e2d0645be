import type { PropsWithChildren } from 'react';

import type { Putt } from '@/domain';
import { getPuttQuantities, PUTT_READINGS } from '@/helpers/format-sessions';
import { joinDetails } from '@/helpers/format-text';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { Sheet } from '../overlays/sheet';
import { FigureGrid } from '../primitives/figure';

/** All readings of one putt. `children` are its actions. */
export function PuttSheet({
    putt,
    onClose,
    children,
}: PropsWithChildren<{ putt: Putt; onClose(): void }>) {
    const quantities = getPuttQuantities(putt, useUnits());
    const readingFigures = PUTT_READINGS.map((reading) => ({
        label: t(`putt.${reading}`),
        ...quantities[reading],
    }));
    const hasScore = putt.score !== null && !putt.excluded;
    const scoreFigures = hasScore ? [{ label: t('putt.score'), value: String(putt.score) }] : [];
    const title = joinDetails(
        t('putt.title', { number: putt.seq }),
        putt.excluded && t('putt.mishit'),
    );
    return (
        <Sheet title={title} onClose={onClose}>
            <FigureGrid figures={[...readingFigures, ...scoreFigures]} />
            {children}
        </Sheet>
    );
}
