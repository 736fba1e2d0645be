import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns `value` as it last was while the calling screen was in front. */
export function useFocusedValue<Value>(value: Value): Value {
    const isFocused = useIsFocused();
    const [focusedValue, setFocusedValue] = useState(value);
    if (isFocused && focusedValue !== value) setFocusedValue(value);
    return focusedValue;
}
