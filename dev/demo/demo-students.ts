import { addDays, getLocalDate } from '@/domain';

import { assignPlan, type DemoAccount, uploadSessions } from './demo-account';
import { loadDemoGolfer } from './demo-golfer';
import { DEMO_GOLFER } from './logins';
import { schedulePractice } from './practice-schedule';

interface DemoStudent {
    email: string;
    displayName: string;
    loadPractice?(coach: DemoAccount, student: DemoAccount): Promise<void>;
}

async function loadSkilledStudent(_coach: DemoAccount, student: DemoAccount): Promise<void> {
    const sessions = schedulePractice({
        seed: 2,
        weekCount: 10,
        endDaysAgo: 2,
        initialSkill: { startLineBiasDeg: -0.4, startLineSdDeg: 0.7, speedSdPct: 3.8 },
        finalSkill: { startLineBiasDeg: -0.1, startLineSdDeg: 0.45, speedSdPct: 2.4 },
    });
    await uploadSessions(student, sessions);
}

async function loadBeginnerStudent(_coach: DemoAccount, student: DemoAccount): Promise<void> {
    const sessions = schedulePractice({
        seed: 3,
        weekCount: 4,
        endDaysAgo: 5,
        initialSkill: { startLineBiasDeg: -2, startLineSdDeg: 1.8, speedSdPct: 11 },
        finalSkill: { startLineBiasDeg: -1.5, startLineSdDeg: 1.3, speedSdPct: 9 },
    });
    await uploadSessions(student, sessions);
}

async function loadInactiveStudent(coach: DemoAccount, student: DemoAccount): Promise<void> {
    const dueDate = addDays(getLocalDate(new Date()), -5);
    await assignPlan(coach, student, {
        title: 'Lag putting',
        note: 'Look at the hole during your practice strokes.',
        items: [
            { mode: 'distance', targetDistanceM: 6, reps: 3, dueDate },
            { mode: 'distance', targetDistanceM: 10, reps: 2, dueDate: null },
        ],
    });
    const sessions = schedulePractice({
        seed: 4,
        weekCount: 6,
        endDaysAgo: 16,
        initialSkill: { startLineBiasDeg: 0.2, startLineSdDeg: 0.9, speedSdPct: 8 },
        finalSkill: { startLineBiasDeg: 0.1, startLineSdDeg: 0.8, speedSdPct: 7 },
    });
    await uploadSessions(student, sessions);
}

export const DEMO_STUDENTS: DemoStudent[] = [
    { email: DEMO_GOLFER.email, displayName: 'Sam Carter', loadPractice: loadDemoGolfer },
    { email: 'jo@example.com', displayName: 'Jo Okafor', loadPractice: loadSkilledStudent },
    { email: 'ines@example.com', displayName: 'Inés Navarro', loadPractice: loadBeginnerStudent },
    { email: 'mika@example.com', displayName: 'Mika Lind', loadPractice: loadInactiveStudent },
    { email: 'robin@example.com', displayName: 'Robin Park' },
];
