// RFC 6455, section 5.2: a byte for the kind of frame, then the length in the shortest form that holds it.
const WHOLE_TEXT = 0x81;
const LENGTH_IN_TWO_BYTES = 126;

export const PING = Buffer.from([0x89, 0]);

/** Text of under 64 kB as it goes on the wire. `ws` would frame it again for each socket, and write it in two pieces. */
export function frameOf(text: string): Buffer {
    const bytes = Buffer.from(text);
    if (bytes.length < LENGTH_IN_TWO_BYTES) return Buffer.concat([Buffer.from([WHOLE_TEXT, bytes.length]), bytes]);
    const head = Buffer.from([WHOLE_TEXT, LENGTH_IN_TWO_BYTES, 0, 0]);
    head.writeUInt16BE(bytes.length, 2);
    return Buffer.concat([head, bytes]);
}
