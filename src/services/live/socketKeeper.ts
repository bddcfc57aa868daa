import { HEARTBEAT_MS } from '@/domain';
import type { SocketListener, Transport } from './transport';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
// A socket that dies in a tunnel never closes; it only goes quiet.
const LONGEST_SILENCE_MS = HEARTBEAT_MS + 10_000;

/** Keeps a socket open on a URL until the returned function is called. `onClose` hears of each drop and failed attempt. */
export function keepSocket(transport: Transport, url: string, { onMessage, onClose }: SocketListener): () => void {
    let failures = 0;
    let hangUp: (() => void) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function after(delayMs: number, act: () => void): void {
        clearTimeout(timer);
        timer = setTimeout(act, delayMs);
    }

    function close(): void {
        clearTimeout(timer);
        hangUp?.();
        hangUp = undefined;
    }

    function handleDrop(): void {
        close();
        // The jitter keeps a restarted server from meeting every fan in the same instant.
        const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
        after((ceiling * (1 + Math.random())) / 2, open);
        onClose();
    }

    function open(): void {
        after(LONGEST_SILENCE_MS, handleDrop);
        hangUp = transport.listen(url, {
            onClose: handleDrop,
            onMessage(message) {
                failures = 0;
                after(LONGEST_SILENCE_MS, handleDrop);
                onMessage(message);
            },
        });
    }

    open();
    return close;
}
