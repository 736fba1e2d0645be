export type Unsubscribe = () => void;

export interface DeviceEvents {
    /** Calls `listener` each time the app returns to the foreground. */
    onForeground(listener: () => void): Unsubscribe;
    /** Calls `listener` each time the phone joins a network. */
    onNetworkAvailable(listener: () => void): Unsubscribe;
}
