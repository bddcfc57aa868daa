import { DERIVED_VERSION } from '@/domain';
import { fingerprintDerivedOutput } from '../derivedOutput';
import recorded from '../derivedOutput.json';

describe('derived output', () => {
    it('is as recorded for DERIVED_VERSION; after a change that is meant, run "npm run fingerprint"', async () => {
        expect({ version: DERIVED_VERSION, fingerprint: await fingerprintDerivedOutput() }).toEqual(recorded);
    });
});
