import { useState } from 'react';

import type { LoginRequest } from '@/api/api-client';
import { Button } from '@/components/buttons/button';
import { FieldError } from '@/components/forms/field-error';
import { Row } from '@/components/primitives/row';
import { formatError } from '@/helpers/error-message';
import { useAppStores } from '@/hooks/use-services';
import type { Auth } from '@/stores/auth';
import { spacing } from '@/theme/themes';

import { DEMO_COACH, DEMO_GOLFER } from '../demo/logins';

const DEMO_BUTTONS = [
    { title: 'Demo golfer', icon: 'circleUserRound', login: DEMO_GOLFER },
    { title: 'Demo coach', icon: 'users', login: DEMO_COACH },
] as const;

async function switchAccount(auth: Auth, login: LoginRequest): Promise<void> {
    const { account } = auth.store.getState();
    if (account) await auth.signOut(account);
    await auth.signIn(login);
}

export function DemoSignIn() {
    const { auth } = useAppStores();
    const [pendingLogin, setPendingLogin] = useState<LoginRequest | null>(null);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    function handlePress(login: LoginRequest): void {
        setPendingLogin(login);
        setErrorMessage(null);
        switchAccount(auth, login)
            .catch((error: unknown) => setErrorMessage(formatError(error)))
            .finally(() => setPendingLogin(null));
    }

    return (
        <>
            <Row gap={spacing.smallGap}>
                {DEMO_BUTTONS.map(({ title, icon, login }) => (
                    <Button
                        key={title}
                        title={title}
                        icon={icon}
                        variant="surface"
                        isCompact
                        isFlexible
                        isLoading={pendingLogin === login}
                        isDisabled={pendingLogin !== null}
                        onPress={() => handlePress(login)}
                    />
                ))}
            </Row>
            <FieldError message={errorMessage} isInset />
        </>
    );
}
