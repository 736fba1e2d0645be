import { Emitter } from '@/helpers/emitter';
import type { DeviceEvents, Unsubscribe } from '@/services/device-events';

export class FakeDeviceEvents implements DeviceEvents {
    readonly foreground = new Emitter();
    readonly networkAvailable = new Emitter();

    onForeground(listener: () => void): Unsubscribe {
        return this.foreground.addListener(listener);
    }

    onNetworkAvailable(listener: () => void): Unsubscribe {
        return this.networkAvailable.addListener(listener);
    }
}
