import { Emitter } from './emitter';

/** Carries the result of Measure Green back to the setup form, which stays mounted beneath it. */
export const measuredStimps = new Emitter<number>();
