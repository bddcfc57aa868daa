import type { Source } from '../source';
import { readerFor, readFile } from './files';
import { createVerifier } from './verifier';

/** The Nippon Baseball Data Repository's schedules, box lines, rosters and pitch-by-pitch files. */
export const npbSource: Source = {
    name: 'NPB',
    claims: (file) => readerFor(file) !== undefined,
    read: readFile,
    createVerifier,
};
