import type { PropsWithChildren, ReactNode } from 'react';

import { goBack } from '@/helpers/navigation';
import { t } from '@/locale';

import { ScreenFrame } from './screen-frame';
import { TitleBar } from './title-bar';
import { IconButton } from '../buttons/icon-button';

interface StackScreenProps {
    title?: string;
    subtitle?: string;
    /** Shows a close button in place of the back button. */
    isEditor?: boolean;
    action?: ReactNode;
    footer?: ReactNode;
}

export function StackScreen({
    title,
    subtitle,
    isEditor = false,
    action,
    footer,
    children,
}: PropsWithChildren<StackScreenProps>) {
    const backButton = (
        <IconButton
            icon={isEditor ? 'x' : 'chevronLeft'}
            label={t(isEditor ? 'actions.close' : 'actions.back')}
            onPress={goBack}
        />
    );
    return (
        <ScreenFrame footer={footer}>
            <TitleBar title={title} subtitle={subtitle} leading={backButton} trailing={action} />
            {children}
        </ScreenFrame>
    );
}
