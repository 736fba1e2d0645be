import type { Simulator } from '../simulator/simulator';

export interface PanelProps {
    simulator: Simulator;
}
