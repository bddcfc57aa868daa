import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const OUTPUT = 'dist/web';
const TEXT_FILE = /\.(js|css|html|json|svg)$/;
// The top quality takes ten times as long, for a tenth fewer bytes.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', OUTPUT, ...process.argv.slice(2)],
    {
        stdio: 'inherit',
        env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    }
);

for (const name of readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).filter((file) => TEXT_FILE.test(file))) {
    const path = join(OUTPUT, name);
    const text = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(text, { level: constants.Z_BEST_COMPRESSION }));
    writeFileSync(`${path}.br`, brotliCompressSync(text, BROTLI));
}
