import { goHome } from '@/helpers/navigation';
import { t } from '@/locale';

import { MessageScreen } from '../feedback/message-screen';

export function NoActiveSession() {
    return (
        <MessageScreen
            icon="flag"
            title={t('live.noSessionTitle')}
            message={t('live.noSessionMessage')}
            actionTitle={t('actions.goHome')}
            onAction={goHome}
        />
    );
}
