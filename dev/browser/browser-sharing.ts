import { systemSharing } from '@/services/device/system-sharing';
import type { Sharing } from '@/services/services';

export const browserSharing: Sharing = {
    ...systemSharing,
    async shareText(text) {
        systemSharing.copyText(text);
        window.alert(`A phone opens its share sheet here. This text is now copied:\n\n${text}`);
    },
    async shareCsvFile(fileName, csv) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
    },
    // A download leaves no copy in the app.
    deleteSharedFiles: () => undefined,
};
