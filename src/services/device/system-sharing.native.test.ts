import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { systemSharing } from './system-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));

async function shareCsv(csv: string) {
    await systemSharing.shareCsvFile('putts.csv', csv);
    return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('shares a file that contains the CSV text', async () => {
    const sharedFile = await shareCsv('Note\r\nété');

    expect(await sharedFile.text()).toBe('Note\r\nété');
});

it('replaces an earlier export with the same file name', async () => {
    await shareCsv('first export');

    const sharedFile = await shareCsv('second');

    expect(await sharedFile.text()).toBe('second');
});

it('deletes a shared file', async () => {
    const sharedFile = await shareCsv('Note');

    systemSharing.deleteSharedFiles();

    expect(sharedFile.exists).toBe(false);
});

it('accepts a deletion when no export directory exists', () => {
    systemSharing.deleteSharedFiles();

    expect(() => systemSharing.deleteSharedFiles()).not.toThrow();
});
