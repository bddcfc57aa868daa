const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,:[{}');

// An object or a list takes several times the time and memory of a plain value.
const CONTAINER_WEIGHT = 4;
// Far more than any record has. An object of a million fields takes seconds to parse.
const MOST_FIELDS = 1000;

/**
 * Whether UTF-8 JSON would take more work to parse than `limit` plain values. Its length does not tell: 32 MB of `{},` is
 * eleven million objects, and a gigabyte.
 */
export function isTooDense(json: Buffer, limit: number): boolean {
    let weight = 0;
    let isInString = false;
    let fields = 0;
    const outerFields: number[] = [];
    for (let index = 0; index < json.length; index++) {
        const byte = json[index];
        if (byte === QUOTE) isInString = !isInString;
        else if (isInString) index += byte === BACKSLASH ? 1 : 0;
        else if (byte === COMMA) weight += 1;
        else if (byte === COLON) fields += 1;
        else if (byte === OPEN_LIST) weight += CONTAINER_WEIGHT;
        else if (byte === CLOSE_OBJECT) fields = outerFields.pop() ?? 0;
        else if (byte === OPEN_OBJECT) {
            weight += CONTAINER_WEIGHT;
            outerFields.push(fields);
            fields = 0;
        }
        if (weight > limit || fields > MOST_FIELDS) return true;
    }
    return false;
}
