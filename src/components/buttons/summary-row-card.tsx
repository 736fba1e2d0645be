import type { ReactNode } from 'react';

import { joinPhrases } from '@/helpers/format-text';
import type { ColorName } from '@/theme/colors';

import { RowCard } from './row-card';
import { Text } from '../primitives/text';

interface SummaryRowCardProps {
    caption: string;
    captionColor?: ColorName;
    title: string;
    detail?: string;
    leading: ReactNode;
    trailing?: ReactNode;
    onPress(): void;
}

export function SummaryRowCard({
    caption,
    captionColor = 'textSecondary',
    title,
    detail,
    ...cardProps
}: SummaryRowCardProps) {
    return (
        <RowCard label={joinPhrases(caption, title, detail)} {...cardProps}>
            <Text variant="label" color={captionColor}>
                {caption}
            </Text>
            <Text variant="rowTitle" numberOfLines={2}>
                {title}
            </Text>
            {detail && (
                <Text variant="caption" color="textSecondary" numberOfLines={2}>
                    {detail}
                </Text>
            )}
        </RowCard>
    );
}
