import type { ComponentType } from 'react';

import type { ApiClient } from '@/api/api-client';
import type { LocalDate, Units } from '@/domain';

import type { BallTransport } from './ball/ball-transport';
import type { CrashReporter } from './crash-reporter';
import type { DeviceEvents } from './device-events';

/** The part of MMKV that the app uses. */
export interface KeyValueStore {
    getString(key: string): string | undefined;
    getAllKeys(): string[];
    set(key: string, value: string): void;
    remove(key: string): void;
    clearAll(): void;
}

export interface TokenStore {
    readToken(): Promise<string | null>;
    writeToken(token: string): Promise<void>;
    deleteToken(): Promise<void>;
}

export interface Sharing {
    copyText(text: string): void;
    shareText(text: string): Promise<void>;
    shareCsvFile(fileName: string, csv: string): Promise<void>;
    /** A shared file stays in the cache, because the receiving app can read it later. */
    deleteSharedFiles(): void;
}

export type HapticKind = 'impact' | 'success' | 'warning';

export interface HandsFree {
    playHaptic(kind: HapticKind): void;
    /** Interrupts the current utterance. */
    speakText(text: string): void;
    stopSpeaking(): void;
    /** Returns a function that releases the wake lock. */
    keepScreenAwake(): () => void;
}

export interface DatePickerProps {
    date: LocalDate;
    minDate?: LocalDate;
    maxDate?: LocalDate;
    /** An inline calendar calls this for every change, and stays open. */
    onSelect(date: LocalDate): void;
    /** A dialog calls this when it closes, with or without a date. */
    onClose(): void;
}

/** The dependencies that each entry point injects: production, development or test. */
export interface Services {
    ballTransport: BallTransport;
    crashReporter: CrashReporter;
    deviceEvents: DeviceEvents;
    handsFree: HandsFree;
    sharing: Sharing;
    tokenStore: TokenStore;
    /** Open for as long as it is mounted. */
    DatePicker: ComponentType<DatePickerProps>;
    createApiClient(token: string | null): ApiClient;
    createUuid(): string;
    getRegionUnits(): Units;
    openKeyValueStore(storeId: string): KeyValueStore;
    openSystemSettings(): void;
}

export type StorageServices = Pick<Services, 'openKeyValueStore' | 'crashReporter'>;
