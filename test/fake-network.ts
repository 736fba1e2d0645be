import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { interceptApiClient } from '@dev/intercept-api-client';

import type { FakeDeviceEvents } from './fake-device-events';

type MethodName = keyof ApiClient;
type Fault = <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;

/** The link between one phone and the API. Each injected fault affects one request. */
export class FakeNetwork {
    /** Every request that the app attempted, in order. */
    readonly requestLog: MethodName[] = [];
    private faults: { methodName: MethodName; applyFault: Fault }[] = [];
    private isOnline = true;

    constructor(private readonly deviceEvents: FakeDeviceEvents) {}

    connectClient(client: ApiClient): ApiClient {
        return interceptApiClient(client, async (methodName, sendRequest) => {
            this.requestLog.push(methodName);
            if (!this.isOnline) throw new ApiError('no_connection');

            const fault = this.faults.find((candidate) => candidate.methodName === methodName);
            this.faults = this.faults.filter((candidate) => candidate !== fault);
            return fault ? fault.applyFault(sendRequest) : sendRequest();
        });
    }

    countRequests(methodName: MethodName): number {
        return this.requestLog.filter((name) => name === methodName).length;
    }

    goOffline(): void {
        this.isOnline = false;
    }

    goOnline(): void {
        this.goOnlineWithoutEvent();
        this.deviceEvents.networkAvailable.emitEvent();
    }

    goOnlineWithoutEvent(): void {
        this.isOnline = true;
    }

    /** The request does not reach the server. */
    failNextRequest(methodName: MethodName, error: Error): void {
        this.addFault(methodName, () => Promise.reject(error));
    }

    /** The server handles the request, and the app receives no response. */
    dropNextResponse(methodName: MethodName): void {
        this.addFault(methodName, (sendRequest) =>
            sendRequest().finally(() => Promise.reject(new ApiError('no_connection'))),
        );
    }

    /** The request reaches the server when the returned function is called. */
    delayNextRequest(methodName: MethodName): () => void {
        const { released, release } = createLatch();
        this.addFault(methodName, (sendRequest) => released.then(sendRequest));
        return release;
    }

    /** The response reaches the app when the returned function is called. */
    delayNextResponse(methodName: MethodName): () => void {
        const { released, release } = createLatch();
        this.addFault(methodName, (sendRequest) => sendRequest().finally(() => released));
        return release;
    }

    clearFaults(): void {
        this.faults = [];
    }

    private addFault(methodName: MethodName, applyFault: Fault): void {
        this.faults.push({ methodName, applyFault });
    }
}

function createLatch() {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    return { released, release };
}
