import type { Difference, Source, Verifier } from '../feeds/source';
import { describeFailure, describeSkipped, findFiles, openFile } from './files';
import { counted, startProgress, terminal } from './terminal';

const describe = ({ gameId, subject, engine, official }: Difference): string =>
    `${gameId}: ${subject}: engine ${engine ?? 'none'}, official ${official ?? 'none'}`;

/** Whether every file could be read, and there were totals to compare, and all agree. */
export async function verifyFiles(paths: string[], stop: AbortSignal): Promise<boolean> {
    const files = await findFiles(paths);
    const progress = startProgress(files.length, 'files');
    const verifiers = new Map<Source, Verifier>();
    let unreadable = 0;
    for (const found of files) {
        if (stop.aborted) break;
        try {
            const opened = await openFile(found, stop);
            if (opened) {
                const verifier = verifiers.get(opened.source) ?? opened.source.createVerifier();
                verifiers.set(opened.source, verifier);
                verifier.add(opened.file);
            } else {
                progress.say(describeSkipped(found.path));
            }
        } catch (error) {
            progress.warn(describeFailure(found.path, error));
            unreadable += 1;
        }
        progress.advance();
    }
    progress.stop();
    stop.throwIfAborted();

    let [agrees, compared] = [true, 0];
    for (const [{ name }, verifier] of verifiers) {
        const { games, checks, differences, remarks } = verifier.finish();
        for (const remark of remarks) terminal.say(`${name}: ${remark}`);
        for (const difference of differences) terminal.say(describe(difference));
        terminal.say(
            `${name}: ${counted(games, 'game')}, ${counted(checks, 'total')} compared, ${counted(differences.length, 'difference')}`
        );
        compared += checks;
        agrees &&= differences.length === 0;
    }
    if (unreadable > 0) terminal.warn(`${counted(unreadable, 'file')} could not be read`);
    else if (compared === 0) terminal.warn('Nothing was found to verify.');
    return agrees && unreadable === 0 && compared > 0;
}
