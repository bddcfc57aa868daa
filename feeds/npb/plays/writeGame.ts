import { batterOf, isCalledOff, offense, SIDES } from '@/domain';
import { endingsOf, writeEnding, writePitch, writeRunning } from './atBat';
import { isSameHalf, type Book } from './book';
import { writeChanges } from './changes';
import type { Line, LineOf } from './commentary';
import { startingLineup } from './lineups';
import { readPlay } from './readings';
import { alignBatter, alignHalf, alignOpponents, alignScore, alignSituation, occupiedBases } from './repairs';
import { batterNumber } from './rows';

/** Writes a game's log from its commentary. */
export function writeGame(book: Book): void {
    for (const side of SIDES) book.offer(startingLineup(book, side));
    for (let line = book.next(); line; line = book.next()) writeLine(book, line);

    if (book.state.status === 'live') {
        book.remarks.push('the rows stop before the game ends');
        book.offer({ kind: 'status', status: 'suspended', note: { en: 'The record stops here', ja: '記録はここまでです' } });
    }
}

function writeLine(book: Book, line: Line): void {
    if (line.kind === 'note') return writeNote(book, line);
    if (line.kind === 'status') return writeStatus(book, line);
    if (line.kind === 'lineup' || line.kind === 'starters' || !line.text) return;
    if (!line.at) return writeNote(book, { ...line, kind: 'note', topic: 'other' });

    if (line.kind === 'half' || line.kind === 'batter' || line.kind === 'pitch') alignHalf(book, line);
    if (line.kind === 'half') return alignScore(book, line, line.score);
    if (!isSameHalf(book.state, line.at) || book.state.status === 'final') {
        // Lines after a winning run or a third out may merely repeat it.
        if (line.kind !== 'action' || !line.told) book.remark(line, 'left out, since its half-inning is over');
        return;
    }

    if (line.kind === 'batter') writeBatter(book, line);
    else if (line.kind === 'changes') writeChanges(book, line);
    else if (line.kind === 'throw') book.write(line, { kind: 'running', play: 'pickoff_throw', base: line.base });
    else writePlay(book, line);
}

function writePlay(book: Book, line: LineOf<'pitch' | 'action'>): void {
    if (line.kind === 'pitch') alignOpponents(book, line);
    const results = line.kind === 'pitch' ? endingsOf(book, line) : line.award ? [line.award] : [];
    if (line.kind === 'pitch' && results.length === 0) return writePitch(book, line);

    const { play, notes } = readPlay(book, line);
    if (results.length > 0) writeEnding(book, play, results);
    else writeRunning(book, play);
    for (const note of notes) writeNote(book, note);
}

function writeBatter(book: Book, line: LineOf<'batter'>): void {
    const namesakes = book.roster.named(book.batting, line.name);
    const numbered = book.roster.numbered(book.batting, batterNumber(line.row));
    const playerId = [numbered, batterOf(offense(book.state))].find((id) => id && namesakes.includes(id)) ?? namesakes[0];
    alignBatter(book, line, playerId, line.slot);
    placeRunners(book, line);
    alignSituation(book, line, line);
}

/** A tie-break shows only as runners before an extra inning's first batter. They are those who bat before him. */
function placeRunners(book: Book, line: LineOf<'batter'>): void {
    const { state } = book;
    const isLeadOff = !isSameHalf(state.plateAppearances.at(-1), line.at) && line.outs === 0 && occupiedBases(book).length === 0;
    if (!isLeadOff || state.inning < (state.header.rules.tieBreak?.fromInning ?? Infinity)) return;
    line.bases?.forEach((base, index) =>
        book.write(line, { kind: 'placed_runner', base, playerId: batterOf(offense(state), 8 - index) })
    );
}

const wordsOf = ({ text }: Line): string => text.replace(/^-+|-+$/g, '').trim() || text;

function writeNote(book: Book, line: LineOf<'note'>): void {
    // The app words these itself, in either language.
    const text = line.topic === 'mound_visit' || line.text === '-治療中-' ? undefined : { en: line.en, ja: wordsOf(line) };
    const overturned = /覆らず|変わらず/.test(line.text) ? false : /覆/.test(line.text) || undefined;
    book.write(line, { kind: 'note', topic: line.topic, text, overturned });
}

const STOPPAGES = {
    scheduled: 'Start delayed',
    suspended: 'Delayed',
    postponed: 'Postponed',
    cancelled: 'Called off',
    final: 'Ended early',
};

function writeStatus(book: Book, line: LineOf<'status'>): void {
    // Called off before the first pitch is rained off, not a no-game.
    const status = line.status === 'cancelled' && book.state.plays === 0 ? 'postponed' : line.status;
    if (status === 'final' && (book.state.status === 'final' || isCalledOff(book.state))) return;
    if (status === 'live' || line.text === '試合終了') return void book.write(line, { kind: 'status', status });
    const en = /雨/.test(line.text) ? `${STOPPAGES[status]} by rain` : undefined;
    book.write(line, { kind: 'status', status, note: { en, ja: wordsOf(line) } });
}
