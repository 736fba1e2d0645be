import { Emitter } from './emitter';

/** Emits the stimp from `MeasureGreenScreen` to the setup form, which stays mounted. */
export const measuredStimps = new Emitter<number>();
