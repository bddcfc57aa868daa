import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const WEB_INPUTS = [
    'app',
    'src',
    'assets',
    'public',
    'index.web.ts',
    'app.config.ts',
    'babel.config.js',
    'metro.config.js',
    'package-lock.json',
    'scripts/buildWeb.ts',
];
const STAMP = '.cache/web-build';

const filesIn = (path: string): string[] =>
    statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];

function fingerprint(): string {
    const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
    for (const file of WEB_INPUTS.filter(existsSync).flatMap(filesIn)) hash.update(file).update(readFileSync(file));
    return hash.digest('hex');
}

// The web export takes a minute, so it is skipped when nothing that goes into it has changed.
const wanted = fingerprint();
if (!existsSync('dist/web/index.html') || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
    console.error('Building the web app. This takes a minute or two.');
    rmSync(STAMP, { force: true });
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildWeb.ts'], { stdio: ['ignore', process.stderr, 'inherit'] });
    mkdirSync('.cache', { recursive: true });
    writeFileSync(STAMP, wanted);
}

buildSync({
    entryPoints: ['cli/main.ts'],
    outfile: 'dist/cli.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
});
