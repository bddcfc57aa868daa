import { spawn } from 'node:child_process';

// The phone finds the backend on the computer that serves its bundle, so both listen on the local network.
const backend = spawn(process.execPath, ['dist/cli.js', 'serve', '--demo'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { HOST: '0.0.0.0', ...process.env },
});
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: process.env.PORT },
});

const stopBoth = (): void => [backend, expo].forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of [backend, expo]) {
    child.on('exit', (code) => {
        process.exitCode ||= code ?? 0;
        stopBoth();
    });
}
