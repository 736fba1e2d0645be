/** Copies `value` as a trip over HTTP does, so that caller and fake never share an object. */
export function copyJson<Value>(value: Value): Value {
    return value === undefined ? value : JSON.parse(JSON.stringify(value));
}
