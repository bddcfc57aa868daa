const [QUOTE, BACKSLASH, COMMA, OPEN_OBJECT, OPEN_LIST] = Buffer.from('"\\,{[');

// An object or a list takes several times the time and memory of a plain value.
const CONTAINER_WEIGHT = 4;

/**
 * Whether UTF-8 JSON would take more work to parse than `limit` plain values. Its length does not tell: 32 MB of `{},` is
 * eleven million objects, and a gigabyte.
 */
export function isTooDense(json: Buffer, limit: number): boolean {
    let weight = 0;
    let isInString = false;
    for (let index = 0; index < json.length && weight <= limit; index++) {
        const byte = json[index];
        if (byte === QUOTE) isInString = !isInString;
        else if (isInString) index += byte === BACKSLASH ? 1 : 0;
        else if (byte === COMMA) weight += 1;
        else if (byte === OPEN_OBJECT || byte === OPEN_LIST) weight += CONTAINER_WEIGHT;
    }
    return weight > limit;
}
