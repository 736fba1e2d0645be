import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { FieldError } from '@/components/forms/field-error';
import { IconBadge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Fill } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { MODE_ICONS } from '@/components/sessions/session-options';
import { MAX_PLAN_ITEM_COUNT, type PlanItemCreate } from '@/domain';
import { formatWeekdayDate } from '@/helpers/format-dates';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { joinDetails, joinPhrases } from '@/helpers/format-text';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import type { PlanDraft } from '../plan-schemas';
import { ItemSheet } from './item-sheet';

interface DraftItemCardProps {
    item: PlanItemCreate;
    onEdit(): void;
    onRemove(): void;
}

function DraftItemCard({ item, onEdit, onRemove }: DraftItemCardProps) {
    const drill = formatModeAndTarget(item, useUnits());
    const details = joinDetails(
        t('counts.rounds', { count: item.reps }),
        item.dueDate && t('plans.due', { day: formatWeekdayDate(item.dueDate) }),
    );
    return (
        <Card style={styles.card}>
            <Touchable
                label={joinPhrases(t('planEditor.editItem', { drill }), details)}
                onPress={onEdit}
                style={styles.summary}
            >
                <IconBadge icon={MODE_ICONS[item.mode]} />
                <Fill>
                    <Text variant="rowTitle">{drill}</Text>
                    <Text variant="caption" color="textSecondary">
                        {details}
                    </Text>
                </Fill>
            </Touchable>
            <IconButton
                icon="trash"
                label={t('planEditor.removeItem', { drill })}
                onPress={onRemove}
            />
        </Card>
    );
}

export function DraftItems({ control }: { control: Control<PlanDraft> }) {
    const { field, fieldState } = useController({ control, name: 'items' });
    const { value: items, onChange: setItems } = field;
    // An `editedIndex` equal to `items.length` appends a new item.
    const [editedIndex, setEditedIndex] = useState<number | null>(null);

    function storeItem(itemIndex: number, item: PlanItemCreate): void {
        setItems([...items.slice(0, itemIndex), item, ...items.slice(itemIndex + 1)]);
        setEditedIndex(null);
    }

    return (
        <>
            {items.map((item, itemIndex) => (
                <DraftItemCard
                    key={itemIndex}
                    item={item}
                    onEdit={() => setEditedIndex(itemIndex)}
                    onRemove={() => setItems(items.filter((_, index) => index !== itemIndex))}
                />
            ))}
            {items.length < MAX_PLAN_ITEM_COUNT ? (
                <Button
                    title={t('planEditor.addDrill')}
                    icon="plus"
                    variant="secondary"
                    onPress={() => setEditedIndex(items.length)}
                />
            ) : (
                <Text variant="caption" color="textSecondary" isCentered>
                    {t('planEditor.itemLimit', { count: MAX_PLAN_ITEM_COUNT })}
                </Text>
            )}
            <FieldError message={fieldState.error?.message} isInset />
            {editedIndex !== null && (
                <ItemSheet
                    item={items[editedIndex]}
                    onSubmit={(item) => storeItem(editedIndex, item)}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 15 },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.gap },
}));
