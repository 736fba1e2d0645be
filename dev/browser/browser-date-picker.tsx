import { useUnistyles } from 'react-native-unistyles';

import type { DatePickerProps } from '@/services/services';

/** While a year is being typed the field holds years such as 0002, which this makes invalid. */
const DEFAULT_MIN_DATE = '2000-01-01';

export function BrowserDatePicker({ date, minDate, maxDate, onSelect }: DatePickerProps) {
    const { theme } = useUnistyles();
    return (
        <input
            type="date"
            aria-label="Date"
            required
            defaultValue={date}
            min={minDate ?? DEFAULT_MIN_DATE}
            max={maxDate}
            onChange={({ target }) => {
                if (target.validity.valid) onSelect(target.value);
            }}
            style={{
                height: theme.sizes.button,
                paddingInline: theme.spacing.card,
                border: 'none',
                borderRadius: theme.radii.field,
                backgroundColor: theme.colors.surfaceRaised,
                color: theme.colors.textPrimary,
                colorScheme: theme.scheme,
                fontFamily: theme.typography.bodyMedium.fontFamily,
                fontSize: theme.typography.bodyMedium.fontSize,
            }}
        />
    );
}
