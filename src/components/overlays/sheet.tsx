import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetModal,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale';

import { useSheetRegistration } from './sheet-host';
import { Text } from '../primitives/text';

export interface SheetProps {
    title: string;
    onClose(): void;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.6}
            accessibilityLabel={t('actions.dismiss')}
        />
    );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
    return <View style={[style, styles.background]} />;
}

function SheetHandle() {
    return <View style={styles.handle} />;
}

function useHardwareBack(onBack: () => void): void {
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
    const modalRef = useRef<BottomSheetModal>(null);
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
    useHardwareBack(onClose);
    useSheetRegistration();

    useEffect(() => {
        Keyboard.dismiss();
        modalRef.current?.present();
    }, []);

    // The content stays rendered during the closing animation, and must then ignore events.
    const isUnmounted = () => modalRef.current === null;

    function handleDismiss(): void {
        if (!isUnmounted()) onClose();
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                    role="dialog"
                    aria-label={title}
                    aria-modal
                    onAccessibilityEscape={onClose}
                    onStartShouldSetResponderCapture={isUnmounted}
                    style={styles.content(Math.max(insets.bottom, keyboardHeight))}
                >
                    <Text role="heading" variant="section">
                        {title}
                    </Text>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create((theme) => ({
    background: {
        borderTopLeftRadius: theme.radii.card,
        borderTopRightRadius: theme.radii.card,
        backgroundColor: theme.colors.surface,
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 5,
        marginVertical: 10,
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.border,
    },
    content: (bottomInset: number) => ({
        gap: theme.spacing.gap,
        paddingHorizontal: theme.spacing.card,
        paddingTop: 6,
        paddingBottom: bottomInset + theme.spacing.gap,
    }),
}));
