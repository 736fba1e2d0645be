import { SectionHeader } from '@/components/layout/section-header';

import { BallFaultChips } from './ball-fault-chips';
import { ConditionSwitches } from './condition-switches';
import { DemoSignIn } from './demo-sign-in';
import { ExactPuttForm } from './exact-putt-form';
import type { PanelProps } from './panel-props';
import { ServiceSwitches } from './service-switches';

export function SimulatorControls({ simulator }: PanelProps) {
    return (
        <>
            <ExactPuttForm simulator={simulator} />
            <SectionHeader title="Sign in" />
            <DemoSignIn />
            <SectionHeader title="Faults" />
            <BallFaultChips simulator={simulator} />
            <ConditionSwitches simulator={simulator} />
            <ServiceSwitches simulator={simulator} />
        </>
    );
}
