/** Has `public/score-worker.js` keep the scorer's page and scripts, so that a browser can reload it with no signal. */
export function keepForOffline(): void {
    // Browsers allow a worker only over HTTPS and on localhost.
    if (!('serviceWorker' in navigator)) return;
    const scripts = performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .filter((address) => address.endsWith('.js'));
    navigator.serviceWorker
        .register('/score-worker.js', { scope: '/score' })
        .then((registration) => (registration.installing ?? registration.waiting ?? registration.active)?.postMessage(scripts))
        .catch(() => undefined);
}
