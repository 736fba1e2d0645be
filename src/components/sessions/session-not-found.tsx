import { goBack } from '@/helpers/navigation';
import { t } from '@/locale';

import { MessageScreen } from '../feedback/message-screen';

export function SessionNotFound() {
    return (
        <MessageScreen
            icon="search"
            title={t('sessionDetail.notFoundTitle')}
            message={t('sessionDetail.notFoundMessage')}
            actionTitle={t('actions.goBack')}
            onAction={goBack}
        />
    );
}
