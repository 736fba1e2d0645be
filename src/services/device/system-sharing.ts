import Clipboard from '@react-native-clipboard/clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../services';

const EXPORT_DIRECTORY_NAME = 'exports';
const CSV_FILE_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

export const systemSharing: Sharing = {
    copyText: (text) => Clipboard.setString(text),
    async shareText(text) {
        await Share.share({ message: text });
    },
    async shareCsvFile(fileName, csv) {
        const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
        file.create({ overwrite: true, intermediates: true });
        file.write(csv);
        await shareAsync(file.uri, CSV_FILE_TYPE);
    },
    deleteSharedFiles() {
        const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
        if (directory.exists) directory.delete();
    },
};
