// Lets the scorer's page start with no signal. It keeps the page and its scripts, and never an answer of the API.
const CACHE = 'scorer';
const PAGE = '/score';
const PATIENCE_MS = 4000;

async function keep(scripts) {
    const cache = await caches.open(CACHE);
    await cache.addAll([PAGE, ...scripts]);
    const wanted = [new URL(PAGE, self.location).href, ...scripts];
    const outdated = (await cache.keys()).filter(({ url }) => !wanted.includes(url));
    await Promise.all(outdated.map((request) => cache.delete(request)));
}

async function page(request) {
    const kept = await caches.match(PAGE);
    if (!kept) return fetch(request);
    const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
    const fresh = await Promise.race([fetch(request).catch(() => undefined), late]);
    return fresh?.ok ? fresh : kept;
}

// A script's name holds its hash, so a kept one is never out of date.
const script = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(keep(event.data)));
self.addEventListener('fetch', (event) => {
    if (event.request.mode === 'navigate') event.respondWith(page(event.request));
    else if (event.request.destination === 'script') event.respondWith(script(event.request));
});
