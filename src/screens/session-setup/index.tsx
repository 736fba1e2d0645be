import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { MessageScreen } from '@/components/feedback/message-screen';
import { useActiveSession } from '@/hooks/use-active-session';
import { t } from '@/locale';

import { SetupForm } from './components/setup-form';

export function SessionSetupScreen() {
    const activeSession = useActiveSession();
    const [sessionIdAtOpen] = useState(activeSession?.id);

    if (!activeSession) return <SetupForm />;
    if (activeSession.id !== sessionIdAtOpen) return <Redirect href="/practice/live" />;
    return (
        <MessageScreen
            icon="play"
            isPositive
            title={t('setup.inProgressTitle')}
            message={t('setup.inProgressMessage')}
            actionTitle={t('home.resumeSession')}
            onAction={() => router.replace('/practice/live')}
        />
    );
}
