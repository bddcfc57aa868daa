import { name } from '../package.json';

const SIGNALS = ['SIGINT', 'SIGTERM'];
// Under npm, one Ctrl+C arrives twice: from the terminal, and passed on by npm.
const ECHO_MS = 1000;
const PARENT_CHECK_MS = 200;

/** npx passes a signal only to the shell that it runs the command in, and that shell ends without passing it on. */
function stopWithNpx(stop: () => void): void {
    if (process.env.npm_lifecycle_event !== 'npx' || !process.env.npm_lifecycle_script?.includes(name)) return;
    const parent = process.ppid;
    setInterval(() => process.ppid !== parent && stop(), PARENT_CHECK_MS).unref();
}

/** Aborts when the command is told to stop. A later signal ends the process outright, in case the stop hangs. */
export function stopSignal(): AbortSignal {
    const stopping = new AbortController();
    function stop(): void {
        stopping.abort();
        setTimeout(() => SIGNALS.forEach((signal) => process.off(signal, stop)), ECHO_MS).unref();
    }
    for (const signal of SIGNALS) process.on(signal, stop);
    stopWithNpx(stop);
    return stopping.signal;
}
