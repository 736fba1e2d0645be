import { z } from 'zod';

import { FakeStorage } from '@test/fake-storage';

import { JsonStore } from './json-store';
import { StoredValue } from './stored-value';

function setUpValue() {
    const fakeStorage = new FakeStorage();
    const keyValueStore = fakeStorage.openKeyValueStore('test');
    const jsonStore = new JsonStore(keyValueStore, jest.fn());
    const openValue = () => new StoredValue(jsonStore, 'scores', z.array(z.number()), []);
    return { fakeStorage, keyValueStore, openValue, value: openValue() };
}

it('reads back what was set', () => {
    const { value, openValue } = setUpValue();

    value.setValue([7]);

    expect(openValue().getValue()).toEqual([7]);
});

it('returns to the default after a reset', () => {
    const { value, openValue } = setUpValue();
    value.setValue([7]);

    value.resetValue();

    expect([value.getValue(), openValue().getValue()]).toEqual([[], []]);
});

it('does not notify subscribers of an equal value', () => {
    const { value } = setUpValue();
    value.setValue([7]);
    const listener = jest.fn();
    value.store.subscribe(listener);

    value.setValue([7]);

    expect(listener).not.toHaveBeenCalled();
});

it('keeps its value when the write fails', () => {
    const { value, fakeStorage } = setUpValue();
    fakeStorage.setFull(true);

    expect(() => value.setValue([7])).toThrow('No space left');
    expect(value.getValue()).toEqual([]);
});

it('overwrites a corrupt value with one that equals the default', () => {
    const { keyValueStore, openValue } = setUpValue();
    keyValueStore.set('scores', '[7,');

    openValue().setValue([]);

    expect(keyValueStore.getString('scores')).toBe('[]');
});
