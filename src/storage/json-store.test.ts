import { z } from 'zod';

import { createMemoryStoreOpener } from '@test/memory-key-value-store';

import { JsonStore } from './json-store';

function setUpStore() {
    const keyValueStore = createMemoryStoreOpener()('test');
    const onCorruptValue = jest.fn();
    return { keyValueStore, onCorruptValue, store: new JsonStore(keyValueStore, onCorruptValue) };
}

it('marks a new store with format version 1', () => {
    expect(setUpStore().keyValueStore.getString('formatVersion')).toBe('1');
});

it('refuses a store of a later format version', () => {
    const { keyValueStore, onCorruptValue } = setUpStore();
    keyValueStore.set('formatVersion', '2');

    expect(() => new JsonStore(keyValueStore, onCorruptValue)).toThrow(
        'formatVersion must be at most 1, found 2',
    );
});

it('does not report a missing value', () => {
    const { store, onCorruptValue } = setUpStore();

    expect(store.readValue('count', z.number())).toBeUndefined();
    expect(onCorruptValue).not.toHaveBeenCalled();
});

it.each(['{"a', '"text"'])('reports the corrupt value %s and leaves it stored', (json) => {
    const { store, keyValueStore, onCorruptValue } = setUpStore();
    keyValueStore.set('count', json);

    expect(store.readValue('count', z.number())).toBeUndefined();
    expect(onCorruptValue).toHaveBeenCalledTimes(1);
    expect(keyValueStore.getString('count')).toBe(json);
});
