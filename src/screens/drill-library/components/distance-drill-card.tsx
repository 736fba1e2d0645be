import { useState } from 'react';

import { Chip, ChipGroup } from '@/components/forms/chip';
import { createOptions } from '@/components/forms/option';
import { Text } from '@/components/primitives/text';
import {
    findBestScoreAtTarget,
    getDefaultTargetM,
    getPresetTargetsM,
    type Session,
} from '@/domain';
import { formatTarget } from '@/helpers/format-measurements';
import { openSessionSetup } from '@/helpers/navigation';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { DrillCard } from './drill-card';

export function DistanceDrillCard({ sessions }: { sessions: Session[] }) {
    const units = useUnits();
    const [targetDistanceM, setTargetDistanceM] = useState(getDefaultTargetM(units));
    const target = formatTarget(targetDistanceM, units);
    const score = findBestScoreAtTarget(sessions, targetDistanceM);
    return (
        <DrillCard mode="distance" targetDistanceM={targetDistanceM} sessions={sessions}>
            <ChipGroup
                label={t('setup.target')}
                options={createOptions(getPresetTargetsM(units), (presetM) =>
                    formatTarget(presetM, units),
                )}
                selectedValue={targetDistanceM}
                onSelect={setTargetDistanceM}
            >
                <Chip
                    title={t('drills.otherTarget')}
                    onPress={() => openSessionSetup({ mode: 'distance', targetDistanceM })}
                />
            </ChipGroup>
            <Text variant="caption" color="textSecondary">
                {score === null
                    ? t('drills.noScoreAtTarget', { target })
                    : t('drills.bestAtTarget', { target, score })}
            </Text>
        </DrillCard>
    );
}
