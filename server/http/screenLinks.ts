import type { IncomingMessage } from 'node:http';

const ALSO_A_SCREEN = /^\/(standings|leaders)\/?(\?|$)/;

/** Some addresses are both a call of the API and a screen of the app. A browser that opens one as a page wants the screen. */
export const isLinkToScreen = ({ url = '', headers }: IncomingMessage): boolean =>
    ALSO_A_SCREEN.test(url) && (headers.accept?.includes('text/html') ?? false);
