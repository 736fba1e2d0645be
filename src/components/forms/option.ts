export interface Option<Value> {
    value: Value;
    label: string;
    description?: string;
}

export interface SelectionProps<Value> {
    /** Names the group for a screen reader. */
    label: string;
    options: readonly Option<Value>[];
    selectedValue: Value | undefined;
    onSelect(value: Value): void;
}

export function createOptions<Value>(
    values: readonly Value[],
    formatLabel: (value: Value) => string,
): Option<Value>[] {
    return values.map((value) => ({ value, label: formatLabel(value) }));
}
