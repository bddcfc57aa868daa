import { entityTagOf, type LiveMessage, type Revisioned } from '@/domain';
import { BACKEND_URL } from '../backendAddress';
import { callBackend, type Reply } from '../http';

export interface SocketListener {
    onMessage: (message: LiveMessage) => void;
    onClose: () => void;
}

/** The two ways to read a document's URL. */
export interface Transport {
    /** The data is null when the document still stands at `held`. */
    load: <Document>(url: string, held: Revisioned | undefined, signal: AbortSignal) => Promise<Reply<Document | null>>;
    /** Returns a function that hangs up, after which the listener hears nothing. */
    listen: (url: string, listener: SocketListener) => () => void;
}

export const backendTransport: Transport = {
    load: (url, held, signal) => callBackend({ url, signal, headers: held && { 'If-None-Match': entityTagOf(held) } }),
    listen(url, { onMessage, onClose }) {
        const socket = new WebSocket(BACKEND_URL.replace(/^http/, 'ws') + url);
        socket.onmessage = ({ data }) => onMessage(JSON.parse(data as string) as LiveMessage);
        socket.onclose = onClose;
        return () => {
            socket.onmessage = null;
            socket.onclose = null;
            socket.close();
        };
    },
};
