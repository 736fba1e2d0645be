import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { getLocalDate, type LocalDate } from '@/domain';

import type { DatePickerProps } from '../services';

function createPickerOptions({ date, minDate, maxDate, onSelect, onClose }: DatePickerProps) {
    return {
        value: dayjs(date).toDate(),
        minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
        maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
        onValueChange: (_event: unknown, value: Date) => onSelect(getLocalDate(value)),
        onDismiss: onClose,
    };
}

function AndroidDatePicker(props: DatePickerProps) {
    function selectAndClose(date: LocalDate): void {
        props.onSelect(date);
        props.onClose();
    }

    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open(createPickerOptions({ ...props, onSelect: selectAndClose })),
    );
    useEffect(() => {
        openDialog();
    }, []);
    return null;
}

function IosDatePicker(props: DatePickerProps) {
    const { theme } = useUnistyles();
    return (
        <DateTimePicker
            {...createPickerOptions(props)}
            mode="date"
            display="inline"
            accentColor={theme.colors.accentText}
            themeVariant={theme.scheme}
        />
    );
}

export const SystemDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
