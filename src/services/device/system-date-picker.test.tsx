import { render } from '@testing-library/react-native';

import '@/theme/configure';

import { SystemDatePicker } from './system-date-picker';

/** Mocks both the iOS component and the Android dialog, which take the same options. */
const mockShowPicker = jest.fn().mockReturnValue(null);

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: (options: unknown) => mockShowPicker(options),
    DateTimePickerAndroid: { open: (options: unknown) => mockShowPicker(options) },
}));

function renderPicker() {
    const onSelect = jest.fn();
    const dates = { date: '2027-01-10', minDate: '2027-01-08', maxDate: '2027-01-31' };
    render(<SystemDatePicker {...dates} onSelect={onSelect} onClose={jest.fn()} />);
    return { onSelect, pickerOptions: mockShowPicker.mock.lastCall[0] };
}

it('offers the whole of the first and the last day', () => {
    expect(renderPicker().pickerOptions).toMatchObject({
        value: new Date(2027, 0, 10),
        minimumDate: new Date(2027, 0, 8),
        maximumDate: new Date(2027, 0, 31, 23, 59, 59, 999),
    });
});

it('selects the local day of the picked time', () => {
    const { onSelect, pickerOptions } = renderPicker();

    pickerOptions.onValueChange({}, new Date(2027, 0, 15, 21));

    expect(onSelect).toHaveBeenCalledWith('2027-01-15');
});
