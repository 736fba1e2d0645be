import { StyleSheet } from 'react-native-unistyles';

import { BallIllustration } from '@/components/ball/ball-illustration';
import { Button } from '@/components/buttons/button';
import { CenteredMessage } from '@/components/feedback/empty-state';
import { Card } from '@/components/primitives/card';
import { openPairBall, openSessionSetup } from '@/helpers/navigation';
import { useBall } from '@/hooks/use-ball';
import { useIsShortScreen } from '@/hooks/use-layout-size';
import { t } from '@/locale';

export function FirstPuttCard() {
    const { ball } = useBall();
    const isShortScreen = useIsShortScreen();
    return (
        <Card style={styles.card}>
            <BallIllustration size={isShortScreen ? 84 : 186} />
            <CenteredMessage
                title={t(ball ? 'home.firstPuttPairedTitle' : 'home.firstPuttTitle')}
                message={t('home.firstPuttMessage')}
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
    card: { gap: theme.spacing.page },
}));
