import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns `value` from the last render in which the calling screen was focused. */
export function useFocusedValue<Value>(value: Value): Value {
    const isFocused = useIsFocused();
    const [focusedValue, setFocusedValue] = useState(value);
    if (isFocused && focusedValue !== value) setFocusedValue(value);
    return focusedValue;
}
