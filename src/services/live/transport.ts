import { entityTagOf, SHARED_SOCKET_PATH, type Revisioned } from '@/domain';
import { BACKEND_URL } from '../backendAddress';
import { callBackend, type Reply } from '../http';
import { SharedSocket, type SocketListener } from './sharedSocket';

/** The two ways to read a document's URL. */
export interface Transport {
    /** The data is null when the document still stands at `held`. */
    load: <Document>(url: string, held: Revisioned | undefined, signal: AbortSignal) => Promise<Reply<Document | null>>;
    /** Returns a function that hangs up, after which the listener hears nothing. */
    listen: (url: string, listener: SocketListener) => () => void;
}

const socket = new SharedSocket(BACKEND_URL.replace(/^http/, 'ws') + SHARED_SOCKET_PATH);

export const backendTransport: Transport = {
    load: (url, held, signal) => callBackend({ url, signal, headers: held && { 'If-None-Match': entityTagOf(held) } }),
    listen: (url, listener) => socket.listen(url, listener),
};
