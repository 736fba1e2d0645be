import { Icon } from './icon';

export function Chevron() {
    return <Icon name="chevronRight" color="textSecondary" size={18} />;
}
