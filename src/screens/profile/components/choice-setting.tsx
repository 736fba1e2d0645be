import type { SelectionProps } from '@/components/forms/option';
import { SettingsButton } from '@/components/layout/settings-group';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import type { IconName } from '@/components/primitives/icons';
import { useSheet } from '@/hooks/use-sheet';

export function ChoiceSetting<Value>({
    icon,
    ...selection
}: SelectionProps<Value> & { icon: IconName }) {
    const { isOpen, openSheet, closeSheet } = useSheet();
    const selectedOption = selection.options.find(({ value }) => value === selection.selectedValue);
    return (
        <>
            <SettingsButton
                icon={icon}
                title={selection.label}
                value={selectedOption?.label}
                onPress={openSheet}
            />
            {isOpen && <ChoiceSheet {...selection} onClose={closeSheet} />}
        </>
    );
}
