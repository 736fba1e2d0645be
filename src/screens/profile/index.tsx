import { router } from 'expo-router';

import { formatLiveBattery } from '@/components/ball/format-ball-status';
import { RowCard } from '@/components/buttons/row-card';
import { ScrollBody } from '@/components/layout/scroll-body';
import { SettingsButton, SettingsGroup } from '@/components/layout/settings-group';
import { TabScreen } from '@/components/layout/tab-screen';
import { Avatar } from '@/components/primitives/badge';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { listOpenPlanItems } from '@/domain';
import { joinDetails, joinPhrases } from '@/helpers/format-text';
import { useBall } from '@/hooks/use-ball';
import { usePlans } from '@/hooks/use-plans';
import { useSignedInUser } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { AccountSettings } from './components/account-settings';
import { DataSettings } from './components/data-settings';
import { PreferenceSettings } from './components/preference-settings';

function IdentityCard() {
    const { displayName, email, role } = useSignedInUser();
    const details = joinDetails(t(`profile.roles.${role}`), email);
    return (
        <RowCard
            label={joinPhrases(t('profile.editName'), displayName, details)}
            leading={<Avatar name={displayName} tone="accent" size={56} />}
            trailing={<Icon name="pencil" />}
            onPress={() => router.navigate('/settings/name')}
        >
            <Text variant="section" numberOfLines={2}>
                {displayName}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {details}
            </Text>
        </RowCard>
    );
}

function PracticeSettings() {
    const ballState = useBall();
    const { ball } = ballState;
    const openItemCount = listOpenPlanItems(usePlans()).length;
    return (
        <SettingsGroup>
            <SettingsButton
                icon="bluetooth"
                title={t('profile.myBall')}
                value={
                    ball
                        ? joinDetails(ball.name, formatLiveBattery(ballState))
                        : t('profile.noBall')
                }
                onPress={() => router.navigate('/settings/ball')}
            />
            <SettingsButton
                icon="clipboardList"
                title={t('profile.myCoach')}
                value={
                    openItemCount > 0
                        ? t('profile.openItemCount', { count: openItemCount })
                        : undefined
                }
                onPress={() => router.navigate('/my-coach')}
            />
        </SettingsGroup>
    );
}

export function ProfileScreen() {
    return (
        <TabScreen title={t('tabs.profile')}>
            <ScrollBody>
                <IdentityCard />
                <PracticeSettings />
                <PreferenceSettings />
                <DataSettings />
                <AccountSettings />
            </ScrollBody>
        </TabScreen>
    );
}
