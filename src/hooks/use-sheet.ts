import { useState } from 'react';

interface SheetState {
    isOpen: boolean;
    openSheet(): void;
    closeSheet(): void;
}

export function useSheet(): SheetState {
    const [isOpen, setIsOpen] = useState(false);
    return { isOpen, openSheet: () => setIsOpen(true), closeSheet: () => setIsOpen(false) };
}
