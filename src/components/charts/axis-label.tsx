import { Text } from 'react-native-svg';

import { fontFamilies } from '@/theme/typography';

const FONT_SIZE = 11;
const BASELINE_OFFSET = 4;

interface AxisLabelProps {
    x: number;
    /** The vertical centre of the text. */
    y: number;
    anchor: 'start' | 'middle' | 'end';
    color: string;
    children: string;
}

export function AxisLabel({ x, y, anchor, color, children }: AxisLabelProps) {
    return (
        <Text
            x={x}
            y={y + BASELINE_OFFSET}
            textAnchor={anchor}
            fill={color}
            fontFamily={fontFamilies.medium}
            fontSize={FONT_SIZE}
        >
            {children}
        </Text>
    );
}
