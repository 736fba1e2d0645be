import { Chip } from '@/components/forms/chip';
import { PILL_GAP } from '@/components/primitives/pill';
import { Row } from '@/components/primitives/row';

import type { PanelProps } from './panel-props';

export function BallFaultChips({ simulator }: PanelProps) {
    const { fakeBall } = simulator;
    return (
        <Row gap={PILL_GAP} isWrapping>
            <Chip title="Repeat stroke" onPress={() => fakeBall.repeatLastStroke()} />
            <Chip title="Invalid packet" onPress={() => simulator.sendInvalidPacket()} />
            <Chip title="Disconnect" onPress={() => fakeBall.dropConnection()} />
        </Row>
    );
}
