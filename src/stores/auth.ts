import { createStore } from 'zustand/vanilla';

import type { AuthResponse, LoginRequest, SignUpRequest } from '@/api/api-client';
import { reportFailure } from '@/services/crash-reporter';
import type { Services } from '@/services/services';
import type { DeviceStorage } from '@/storage/device-storage';
import { removeServerCopies } from '@/storage/user-storage';

import { type Account, openAccount } from './account';

interface AuthState {
    /** True until the stored sign-in has been read at launch. */
    isRestoring: boolean;
    account: Account | null;
    /** How the previous sign-in ended. Only a 401 is remembered across a restart. */
    lastSignOut: { email: string; reason: 'requested' | 'unauthorized' } | null;
}

/** Opens an `Account` at sign-in and disposes of it at sign-out. */
export class Auth {
    readonly store = createStore<AuthState>(() => ({
        isRestoring: true,
        account: null,
        lastSignOut: null,
    }));

    constructor(
        private readonly services: Services,
        private readonly deviceStorage: DeviceStorage,
    ) {}

    /** Reads local storage only, so it works offline. */
    async restoreSignIn(): Promise<void> {
        const user = this.deviceStorage.signedInUser.getValue();
        if (user) {
            const token = await this.services.tokenStore.readToken().catch(this.reportTokenFailure);
            if (token) this.activateAccount({ token, user });
        } else {
            // iOS keeps the token after an uninstall.
            await this.deleteToken();
        }
        const email = this.deviceStorage.unauthorizedEmail.getValue();
        this.store.setState({
            isRestoring: false,
            lastSignOut: email ? { email, reason: 'unauthorized' } : null,
        });
    }

    async signUp(request: Omit<SignUpRequest, 'units'>): Promise<void> {
        const units = this.services.getRegionUnits();
        const response = await this.services.createApiClient(null).signUp({ ...request, units });
        const { storage } = await this.storeSignIn(response);
        storage.downloadState.setValue({ cursor: null, isComplete: true });
    }

    async signIn(request: LoginRequest): Promise<void> {
        await this.storeSignIn(await this.services.createApiClient(null).logIn(request));
    }

    /** Works offline. The queue, the active session and the ball stay for the next sign-in. */
    async signOut(account: Account): Promise<void> {
        const { email } = account.storage.user.getValue();
        // If the request fails, the token stays valid until it expires. Its only copy is deleted.
        account.api.logOut().catch(() => undefined);
        this.closeAccount(account, { email, reason: 'requested' });
        removeServerCopies(account.storage);
        await this.deleteToken();
        this.services.sharing.deleteSharedFiles();
    }

    async deleteAccount(account: Account): Promise<void> {
        account.storage.isDeletionRequested.setValue(true);
        await account.api.deleteUser();
        await this.removeDeletedAccount(account);
    }

    dispose(): void {
        this.store.getState().account?.dispose();
    }

    private async removeDeletedAccount(account: Account): Promise<void> {
        account.storage.removeAllData();

        // Another user can have signed in while the request was in flight.
        const currentAccount = this.store.getState().account;
        if (currentAccount && currentAccount !== account) return;

        this.closeAccount(account, null);
        await this.deleteToken();
        this.services.sharing.deleteSharedFiles();
    }

    /** The user is stored after the token, so that a stored user never has another's token. */
    private async storeSignIn(response: AuthResponse): Promise<Account> {
        this.deviceStorage.signedInUser.resetValue();
        await this.services.tokenStore.writeToken(response.token);
        this.deviceStorage.unauthorizedEmail.resetValue();
        this.deviceStorage.signedInUser.setValue(response.user);
        return this.activateAccount(response);
    }

    private activateAccount(response: AuthResponse): Account {
        this.dispose();
        this.services.crashReporter.setUserId(response.user.id);
        const account = openAccount(this.services, response, () =>
            this.handleUnauthorized(account),
        );
        this.store.setState({ account, lastSignOut: null });
        return account;
    }

    private handleUnauthorized(account: Account): void {
        // If the response to a deletion is lost, this 401 is its only confirmation.
        if (account.storage.isDeletionRequested.getValue()) {
            void this.removeDeletedAccount(account);
            return;
        }

        const { email } = account.storage.user.getValue();
        account.storage.downloadState.resetValue();
        this.closeAccount(account, { email, reason: 'unauthorized' });
        void this.deleteToken();
        this.deviceStorage.unauthorizedEmail.setValue(email);
    }

    private closeAccount(account: Account, lastSignOut: AuthState['lastSignOut']): void {
        account.dispose();
        this.deviceStorage.signedInUser.resetValue();
        this.services.crashReporter.setUserId(null);
        this.store.setState({ account: null, lastSignOut });
    }

    private deleteToken(): Promise<void> {
        return this.services.tokenStore.deleteToken().catch(this.reportTokenFailure);
    }

    private readonly reportTokenFailure = (error: unknown): void => {
        reportFailure(this.services.crashReporter, 'tokenStore', error);
    };
}
