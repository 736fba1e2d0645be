import { SESSION_MODES, type SessionFilter, type SessionMode, type Surface } from '@/domain';
import { formatShortMode } from '@/helpers/format-sessions';
import { t } from '@/locale';

import { createOptions, type Option } from '../forms/option';
import type { IconName } from '../primitives/icons';

export interface FilterControlProps {
    filter: SessionFilter;
    onChange(filter: SessionFilter): void;
}

export const MODE_ICONS: Record<SessionMode, IconName> = {
    free: 'play',
    distance: 'ruler',
    startLine: 'crosshair',
    consistency: 'repeat',
};

export const MODE_FILTER_OPTIONS: Option<SessionMode | undefined>[] = [
    { value: undefined, label: t('history.allModes') },
    ...createOptions(SESSION_MODES, formatShortMode),
];

export const SURFACE_OPTIONS = createOptions<Surface>(['indoor', 'outdoor'], (surface) =>
    t(`surfaces.${surface}`),
);
