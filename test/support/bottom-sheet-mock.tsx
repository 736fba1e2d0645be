import {
    createContext,
    Fragment,
    type PropsWithChildren,
    type ReactNode,
    use,
    useEffect,
    useId,
    useReducer,
} from 'react';

type SheetsById = Record<string, ReactNode>;

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
const UpdateSheetsContext = createContext((_update: SheetsById) => {});

function BottomSheetModalProvider({ children }: PropsWithChildren) {
    const [sheetsById, updateSheets] = useReducer(
        (sheets: SheetsById, update: SheetsById) => ({ ...sheets, ...update }),
        {},
    );
    return (
        <UpdateSheetsContext value={updateSheets}>
            {children}
            {Object.entries(sheetsById).map(([sheetId, sheet]) => (
                <Fragment key={sheetId}>{sheet}</Fragment>
            ))}
        </UpdateSheetsContext>
    );
}

function Portal({ children }: PropsWithChildren) {
    const sheetId = useId();
    const updateSheets = use(UpdateSheetsContext);
    useEffect(() => {
        updateSheets({ [sheetId]: children });
        return () => updateSheets({ [sheetId]: null });
    }, [children, sheetId, updateSheets]);
    return null;
}

/** The library's mock renders in place. The real modal renders at its provider, as this does. */
class BottomSheetModal extends libraryMock.BottomSheetModal {
    render() {
        return <Portal>{super.render()}</Portal>;
    }
}

module.exports = { ...libraryMock, BottomSheetModal, BottomSheetModalProvider };
