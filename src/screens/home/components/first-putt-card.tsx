import { StyleSheet } from 'react-native-unistyles';

import { BallIllustration } from '@/components/ball/ball-illustration';
import { Button } from '@/components/buttons/button';
import { CenteredMessage } from '@/components/feedback/centered-message';
import { Card } from '@/components/primitives/card';
import { openPairBall, openSessionSetup } from '@/helpers/navigation';
import { useBall } from '@/hooks/use-ball';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { t } from '@/locale';

export function FirstPuttCard() {
    const { ball } = useBall();
    const isSmallScreen = useIsSmallScreen();
    return (
        <Card style={styles.card}>
            <BallIllustration size={isSmallScreen ? 76 : 200} />
            <CenteredMessage
                title={t(ball ? 'home.firstPuttPairedTitle' : 'home.firstPuttTitle')}
                message={isSmallScreen ? undefined : t('home.firstPuttMessage')}
            />
            {ball ? (
                <Button
                    title={t('history.startPractice')}
                    onPress={() => openSessionSetup({ mode: 'free' })}
                />
            ) : (
                <Button title={t('pairing.title')} icon="bluetooth" onPress={openPairBall} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { flexGrow: 1, justifyContent: 'space-around', gap: theme.spacing.gap },
}));
