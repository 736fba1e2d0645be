import { BallIllustration } from '@/components/ball/ball-illustration';
import { CenteredMessage } from '@/components/feedback/centered-message';
import { SettingsButton, SettingsGroup, SettingsValue } from '@/components/layout/settings-group';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { forgetBall } from '@/crud/ball';
import type { Ball } from '@/domain';
import { formatDateAndTime } from '@/helpers/format-dates';
import { formatBattery } from '@/helpers/format-measurements';
import { openPairBall } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useBall } from '@/hooks/use-ball';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { useLocalWrite } from '@/hooks/use-local-write';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locale';

function ForgetBallSheet({ name, onClose }: { name: string; onClose(): void }) {
    const account = useAccount();
    const attemptWrite = useLocalWrite();

    function confirmForget(): void {
        account.ballConnection.disconnectBall();
        attemptWrite(() => forgetBall(account));
    }

    return (
        <ConfirmSheet
            title={t('ball.forgetTitle', { name })}
            message={t('ball.forgetMessage')}
            confirmTitle={t('ball.forgetConfirm')}
            onConfirm={confirmForget}
            onClose={onClose}
        />
    );
}

export function BallDetails({ ball }: { ball: Ball }) {
    const { status, isConnected, batteryPct } = useBall();
    const isSmallScreen = useIsSmallScreen();
    const forgetSheet = useSheet();

    return (
        <>
            <BallIllustration
                size={isSmallScreen ? 100 : 186}
                isPulsing={status === 'connecting'}
            />
            <CenteredMessage title={ball.name} message={t(`ball.statuses.${status}`)} />
            <SettingsGroup>
                <SettingsValue
                    icon="batteryMedium"
                    title={t('ball.battery')}
                    value={formatBattery(batteryPct)}
                />
                <SettingsValue
                    icon="cpu"
                    title={t('ball.firmware')}
                    value={ball.firmware ?? t('ball.unknown')}
                />
                <SettingsValue
                    icon="clock"
                    title={t('ball.lastSeen')}
                    value={isConnected ? t('ball.now') : formatDateAndTime(ball.lastSeen)}
                />
            </SettingsGroup>
            <SettingsGroup>
                <SettingsButton
                    icon="bluetooth"
                    title={t('ball.pairAnother')}
                    onPress={openPairBall}
                />
                <SettingsButton
                    icon="trash"
                    title={t('ball.forget')}
                    color="error"
                    onPress={forgetSheet.openSheet}
                />
            </SettingsGroup>
            {forgetSheet.isOpen && (
                <ForgetBallSheet name={ball.name} onClose={forgetSheet.closeSheet} />
            )}
        </>
    );
}
