import { z } from 'zod';

import { FakeStorage } from '@test/fake-storage';

import { JsonStore } from './json-store';
import { StoredCollection } from './stored-collection';

const FIRST_ITEM = { id: 'b', rank: 2 };
const SECOND_ITEM = { id: 'a', rank: 10 };

function setUpCollection() {
    const fakeStorage = new FakeStorage();
    const keyValueStore = fakeStorage.openKeyValueStore('test');
    const openCollection = () =>
        new StoredCollection(new JsonStore(keyValueStore, jest.fn()), {
            keyPrefix: 'item:',
            schema: z.object({ id: z.string(), rank: z.number() }),
            getId: (item) => item.id,
            getSortKey: (item) => item.rank,
        });
    const collection = openCollection();
    collection.putItems([SECOND_ITEM, FIRST_ITEM]);
    return { fakeStorage, keyValueStore, openCollection, collection };
}

it('reads items back in the order of their sort key', () => {
    expect(setUpCollection().openCollection().getItems()).toEqual([FIRST_ITEM, SECOND_ITEM]);
});

it('replaces the item with the same id', () => {
    const { collection } = setUpCollection();

    collection.putItems([{ id: 'a', rank: 1 }]);

    expect(collection.getItems()).toEqual([{ id: 'a', rank: 1 }, FIRST_ITEM]);
});

it('removes an item from the store', () => {
    const { collection, openCollection } = setUpCollection();

    collection.removeItems(['a']);

    expect(openCollection().getItems()).toEqual([FIRST_ITEM]);
});

it('does not list an item whose write failed', () => {
    const { collection, fakeStorage } = setUpCollection();
    fakeStorage.setFull(true);

    expect(() => collection.putItems([{ id: 'c', rank: 1 }])).toThrow('No space left');
    expect(collection.getItems()).toEqual([FIRST_ITEM, SECOND_ITEM]);
});

it('skips only the corrupt item', () => {
    const { keyValueStore, openCollection } = setUpCollection();

    keyValueStore.set('item:a', '{');

    expect(openCollection().getItems()).toEqual([FIRST_ITEM]);
});

it('removes corrupt items together with the others', () => {
    const { keyValueStore, openCollection } = setUpCollection();
    keyValueStore.set('item:a', '{');

    openCollection().removeAllItems();

    expect(keyValueStore.getAllKeys()).toEqual(['formatVersion']);
});
