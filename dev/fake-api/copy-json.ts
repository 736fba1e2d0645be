/** Copies `value` through JSON, as HTTP does, so that the caller and the fake share no object. */
export function copyJson<Value>(value: Value): Value {
    return value === undefined ? value : JSON.parse(JSON.stringify(value));
}
