import { StatusPanel, type StatusPanelProps } from './status-panel';
import { Button } from '../buttons/button';
import { StackScreen } from '../layout/stack-screen';

interface MessageScreenProps extends StatusPanelProps {
    actionTitle: string;
    onAction(): void;
}

export function MessageScreen({ actionTitle, onAction, ...panelProps }: MessageScreenProps) {
    return (
        <StackScreen footer={<Button title={actionTitle} onPress={onAction} />}>
            <StatusPanel {...panelProps} />
        </StackScreen>
    );
}
