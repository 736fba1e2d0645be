export const adviceStrings = {
    advice: {
        titles: {
            startLine: 'Work on start line',
            speedControl: 'Work on speed control',
            distanceControl: 'Work on distance control',
            withinThresholds: 'Keep it up',
        },
        current: 'Current advice',
        also: 'Also: {{titles}}',
        startLineOneSide: 'Putts start {{angle}} {{side}} on average.',
        startLineBiased: 'Putts start {{angle}} off line on average, with a bias to the {{side}}.',
        startLineBothSides: 'Putts start {{angle}} off line on average, on both sides.',
        startLineCost: 'That misses the hole from {{distance}}.',
        speedEvidence: 'Speed varies by {{spread}} from putt to putt.',
        speedCost: 'That is about {{error}} long or short on a {{distance}} putt.',
        distanceEvidence: 'Putts stop {{error}} from the target on average.',
        distanceCost: 'That is {{error}} on a {{distance}} putt.',
        withinThresholdsEvidence:
            'Putts start {{angle}} off line on average, and speed varies by {{spread}}.',
        singlePuttEvidence: 'The putt started {{angle}} off line.',
        freePracticeCaveat: 'Changing distance on purpose also raises the spread.',
        smallSample_one: 'With {{count}} putt, this is a small sample.',
        smallSample_other: 'With {{count}} putts, this is a small sample.',
        tips: {
            startLine: 'Roll the ball through a gate of two tees, a putter length ahead of you.',
            speedControl: 'Count "one, two" on every stroke, and let the backswing set the length.',
            distanceControl: 'Rehearse while looking at the target, then repeat that stroke.',
            withinThresholds: 'Step back to a longer putt and keep the same routine.',
        },
    },
} as const;
