import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DERIVED_VERSION } from '@/domain';
import { FINGERPRINT_FILE, fingerprintDerivedOutput } from './derivedOutput';

const VERSION_FILE = join(__dirname, '..', 'src', 'domain', 'derivedVersion.ts');

/** Records the derived output, and raises `DERIVED_VERSION` if it has changed under the recorded one. */
async function main(): Promise<void> {
    const recorded = JSON.parse(readFileSync(FINGERPRINT_FILE, 'utf8'));
    const fingerprint = await fingerprintDerivedOutput();
    const version = Math.max(DERIVED_VERSION, recorded.version + (fingerprint === recorded.fingerprint ? 0 : 1));
    writeFileSync(VERSION_FILE, readFileSync(VERSION_FILE, 'utf8').replace(/= \d+;/, `= ${version};`));
    writeFileSync(FINGERPRINT_FILE, `${JSON.stringify({ version, fingerprint }, null, 4)}\n`);
    console.log(`DERIVED_VERSION is ${version === DERIVED_VERSION ? 'still' : 'now'} ${version}.`);
}

void main();
