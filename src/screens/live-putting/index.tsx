import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { AccentHeader } from '@/components/layout/accent-header';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { TitleBar } from '@/components/layout/title-bar';
import { Fill } from '@/components/primitives/row';
import { NoActiveSession } from '@/components/sessions/no-active-session';
import { goHome } from '@/helpers/navigation';
import { useActiveSession } from '@/hooks/use-active-session';
import { useFocusedValue } from '@/hooks/use-focused-value';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useUnits } from '@/hooks/use-signed-in-user';
import { useVoiceSetting } from '@/hooks/use-voice-setting';
import { t } from '@/locale';

import { LatestPuttCard } from './components/latest-putt-card';
import { LiveControls } from './components/live-controls';
import { LiveNotices } from './components/live-notices';
import { PuttList } from './components/putt-list';
import { formatLiveTitle } from './format-titles';

function VoiceToggle() {
    const { isVoiceEnabled, toggleVoice } = useVoiceSetting();
    return (
        <IconButton
            role="switch"
            aria-checked={isVoiceEnabled}
            icon={isVoiceEnabled ? 'volume' : 'volumeX'}
            label={t('profile.voiceFeedback')}
            variant="secondaryOnAccent"
            onPress={toggleVoice}
        />
    );
}

export function LivePuttingScreen() {
    // Saving removes the session while the summary covers this screen.
    const session = useFocusedValue(useActiveSession());
    const units = useUnits();
    useScreenAwake();
    if (!session) return <NoActiveSession />;

    return (
        <ScreenFrame footer={<LiveControls session={session} />}>
            <AccentHeader>
                <TitleBar
                    title={formatLiveTitle(session, units)}
                    subtitle={session.studentName}
                    color="onAccent"
                    leading={
                        <IconButton
                            icon="chevronDown"
                            label={t('live.minimize')}
                            variant="secondaryOnAccent"
                            onPress={goHome}
                        />
                    }
                    trailing={<VoiceToggle />}
                />
                <LatestPuttCard session={session} />
            </AccentHeader>
            <Fill style={styles.body}>
                <LiveNotices mode={session.mode} />
                <PuttList session={session} />
            </Fill>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    body: { paddingTop: 4 },
});
