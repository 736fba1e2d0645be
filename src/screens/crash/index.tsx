import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { Button } from '@/components/buttons/button';
import { StatusPanel } from '@/components/feedback/status-panel';
import { Footer, ScreenFrame } from '@/components/layout/screen-frame';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { reportFailure } from '@/services/crash-reporter';

/** Replaces the root layout after a render error, so it cannot use that layout's providers. */
export function CrashScreen({ error }: ErrorBoundaryProps) {
    const { crashReporter } = useServices();

    useEffect(() => {
        hideSplashScreen();
        reportFailure(crashReporter, 'render', error);
    }, [crashReporter, error]);

    return (
        <ScreenFrame>
            <StatusPanel icon="circleAlert" title={t('crash.title')} message={t('crash.message')} />
            <Footer>
                <Button
                    title={t('crash.restart')}
                    icon="refreshCw"
                    onPress={() => void reloadAppAsync()}
                />
            </Footer>
        </ScreenFrame>
    );
}
