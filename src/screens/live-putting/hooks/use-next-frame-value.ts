import { useEffect, useState } from 'react';

/**
 * Returns `value` one frame late. `useDeferredValue` is unsafe for list data: React can discard a
 * deferred render, and FlashList, which mutates its state in render, then reads a missing row.
 */
export function useNextFrameValue<Value>(value: Value): Value {
    const [delayedValue, setDelayedValue] = useState(value);
    useEffect(() => {
        const frameId = requestAnimationFrame(() => setDelayedValue(value));
        return () => cancelAnimationFrame(frameId);
    }, [value]);
    return delayedValue;
}
