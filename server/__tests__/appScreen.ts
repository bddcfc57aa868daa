import { WebSocket } from 'ws';
import type { GameDocument } from '@/domain';
import { DocumentWatcher } from '@/services/live/documentWatcher';
import { SharedSocket } from '@/services/live/sharedSocket';
import { backendTransport } from '@/services/live/transport';
import { clientOf, eventually } from '../testing';

// Each screen is given a whole address, which is always on this machine.
jest.mock('@/services/backendAddress', () => ({ BACKEND_URL: '' }));
process.env.no_proxy = '*';

/** Every socket that the screens have opened, in order. */
export const screenSockets: PhoneSocket[] = [];

class PhoneSocket extends WebSocket {
    readonly begunAt = Date.now();

    constructor(url: string) {
        super(url);
        screenSockets.push(this.on('error', () => {}));
    }
}
Object.assign(globalThis, { WebSocket: PhoneSocket });

const watchers: DocumentWatcher<GameDocument>[] = [];

export interface Screen {
    /** Waits for it to catch up by itself, checks it against a fresh load, and gives what it shows. */
    expectFresh(): Promise<GameDocument>;
}

/** The app's own live-update client, without its poll, so that only the socket can bring it up to date. */
export async function openScreen(serverUrl: string, path: string): Promise<Screen> {
    let shown: GameDocument | undefined;
    const shared = new SharedSocket(`${serverUrl.replace('http', 'ws')}/live`);
    const watcher = new DocumentWatcher<GameDocument>({
        url: path,
        transport: {
            load: (url, ...rest) => backendTransport.load(serverUrl + url, ...rest),
            listen: (url, listener) => shared.listen(url, listener),
        },
        paceOf: () => 'settled',
        onChange: ({ document }) => (shown = document),
    });
    watchers.push(watcher);
    watcher.start();
    const socket = screenSockets.at(-1)!;
    await eventually('the screen to open', () => shown && socket.readyState === WebSocket.OPEN);

    return {
        async expectFresh() {
            const fresh = await clientOf(serverUrl).get<GameDocument>(path);
            await eventually(`revision ${fresh.revision} of ${path}`, () => shown?.revision === fresh.revision);
            expect(shown).toEqual(fresh);
            return fresh;
        },
    };
}

export function closeScreens(): void {
    for (const watcher of watchers.splice(0)) watcher.stop();
    screenSockets.length = 0;
}
