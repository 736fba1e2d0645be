import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useEffect, useReducer } from 'react';

import { useRequiredContext } from '@/hooks/use-required-context';

import { Fill } from '../primitives/row';

const SheetCountContext = createContext<((change: number) => void) | null>(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
    const [sheetCount, changeSheetCount] = useReducer(
        (count: number, change: number) => count + change,
        0,
    );
    return (
        <SheetCountContext value={changeSheetCount}>
            <BottomSheetModalProvider>
                <Fill aria-hidden={sheetCount > 0} collapsable={false}>
                    {children}
                </Fill>
            </BottomSheetModalProvider>
        </SheetCountContext>
    );
}

export function useSheetRegistration(): void {
    const changeSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');
    useEffect(() => {
        changeSheetCount(1);
        return () => changeSheetCount(-1);
    }, [changeSheetCount]);
}
