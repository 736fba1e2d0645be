import { Circle, Svg } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { t } from '@/locale';

export function Logo() {
    const color = useUnistyles().theme.colors.onAccent;
    return (
        <Row gap={10}>
            <Svg width={32} height={32} aria-hidden>
                <Circle cx={8} cy={24} r={5} fill={color} />
                <Circle cx={14.4} cy={17.6} r={1.6} fill={color} />
                <Circle cx={23} cy={9} r={6} fill="none" stroke={color} strokeWidth={3} />
            </Svg>
            <Text variant="title" color="onAccent">
                {t('appName')}
            </Text>
        </Row>
    );
}
