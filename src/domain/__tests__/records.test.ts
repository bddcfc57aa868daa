import { changeBetween, mergeUpdate, scoreGame, withRoster } from '@/domain';
import { scorebook } from '@/domain/testing';

describe('mergeUpdate', () => {
    it('keeps one row in the log when a scoring play is sent again in other words', () => {
        const record = scorebook().homeRuns(1).record();
        const reworded = { ...record.events.at(-1), ball: { position: 'CF', path: 'line' } };
        const { log, game } = scoreGame(mergeUpdate(record, { id: record.id, put: [reworded] }));
        expect(log).toMatchObject([{ result: 'home_run', ball: { position: 'CF' } }]);
        expect(game.awayScore).toBe(1);
    });

    it('lets a score go down', () => {
        const record = scorebook().homeRuns(1).record();
        const withdraw = record.events.slice(-1).map(({ id }) => id);
        expect(scoreGame(mergeUpdate(record, { id: record.id, withdraw })).game.awayScore).toBe(0);
    });
});

describe('changeBetween', () => {
    it('holds only what differs', () => {
        const book = scorebook().pitches('BC');
        const before = book.record();
        expect(changeBetween(before, book.pitches('F').record())).toEqual({ id: book.id, put: book.events.slice(-1) });
    });
});

describe('withRoster', () => {
    it("keeps the shirt that a player wore in the game's own box score", () => {
        const record = scorebook().record();
        const player = { ...record.players![0]!, number: null };
        const box = { players: [{ ...player, number: '17' }], lines: [] };
        expect(withRoster({ ...record, players: [player], box }, [{ id: player.id, number: '74' }]).players[0]?.number).toBe('17');
    });

    it("prefers the game's own record, then its season's entry, then the one for all seasons", () => {
        const record = scorebook().record();
        const player = { ...record.players[0], number: null, bats: null };
        const roster = [
            { id: player.id, number: '99', bats: 'S', throws: 'L' },
            { id: player.id, season: 2026, number: '26' },
            { id: player.id, season: 2027, number: '27', bats: null },
        ];
        expect(withRoster({ ...record, players: [player] }, roster).players).toEqual([{ ...player, number: '27', bats: 'S' }]);
    });
});
