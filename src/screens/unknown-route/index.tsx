import { MessageScreen } from '@/components/feedback/message-screen';
import { goHome } from '@/helpers/navigation';
import { t } from '@/locale';

export function UnknownRouteScreen() {
    return (
        <MessageScreen
            icon="flag"
            title={t('unknownRoute.title')}
            message={t('unknownRoute.message')}
            actionTitle={t('actions.goHome')}
            onAction={goHome}
        />
    );
}
