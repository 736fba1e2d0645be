import { EmptyState, type EmptyStateProps } from './empty-state';
import { Button } from '../buttons/button';
import { StackScreen } from '../layout/stack-screen';

interface MessageScreenProps extends EmptyStateProps {
    actionTitle: string;
    onAction(): void;
}

/** A whole screen that says one thing and offers one way on. */
export function MessageScreen({ actionTitle, onAction, ...emptyState }: MessageScreenProps) {
    return (
        <StackScreen footer={<Button title={actionTitle} onPress={onAction} />}>
            <EmptyState {...emptyState} />
        </StackScreen>
    );
}
