import type { IncomingMessage } from 'node:http';

/** Empty when the request has none. */
export const bearerTokenOf = (request: IncomingMessage): string =>
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
