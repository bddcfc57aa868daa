import fc from 'fast-check';
import { FIELD_POSITIONS, RULE_SETS, scoreGame, type Position } from '@/domain';
import { gameUpdateSchema } from '@/domain/schemas';
import {
    cardOf,
    COMPETITION_NAMES,
    finalReportOf,
    halvesOf,
    isLastHalf,
    knownAs,
    mergeSavedTeams,
    newHeader,
    newPlayer,
    newTeam,
    readLog,
    reportOf,
    reportUndone,
    savedTeamOf,
    startTimeOf,
    teamNamed,
    teamsFor,
    tidyNumber,
    tidyText,
    withBatter,
    withInnings,
    withLineups,
    withPosition,
    withSidesSwapped,
    type Competition,
} from '..';

function newGame(competition: Competition = 'highSchoolRegional', name = 'North') {
    const header = newHeader(competition, '2027-07-10', newTeam(name, competition), newTeam('南高校', competition));
    const [away, home] = [header.away, header.home].map((team) => cardOf({ team, players: [], lineup: null }, header));
    return { record: { id: 'hand-1', header }, header, cards: { away, home } };
}

describe('a new game', () => {
    it('is one that the feed takes, in any competition and whatever is typed', () => {
        const typed = fc.string({ unit: 'binary', maxLength: 40 }).map(tidyText).filter(Boolean);
        const holds = (competition: Competition, name: string) => {
            const { record, header, cards } = newGame(competition, name);
            const game = withLineups(record, { ...cards, away: withBatter(cards.away, 0, newPlayer(header.away, name, '')) }, '');
            expect(gameUpdateSchema.safeParse(game).error).toBeUndefined();
            expect(readLog(withSidesSwapped(game)).state.status).toBe('lineup_set');
        };
        fc.assert(fc.property(fc.constantFrom(...COMPETITION_NAMES), typed, holds), { seed: 15 });
    });

    it('gives two new teams different colours', () => {
        const north = newTeam('North', 'highSchool');
        expect(newTeam('South', 'highSchool', north).colorHex).not.toBe(north.colorHex);
    });

    it('knows a remembered player whose name is typed again, but not his namesake', () => {
        const typed = (name: string, number = '') => newPlayer(newGame().header.away, name, tidyNumber(number));
        const squad = [typed('佐藤 蓮', '10'), typed('', '11'), typed('')];
        const tries = [typed('佐藤蓮'), typed('佐藤 蓮', '１０'), typed('', '11'), typed('佐藤 蓮', '18'), typed('')];
        expect(tries.map((each) => squad.indexOf(knownAs(squad, each)))).toEqual([0, 0, 1, -1, -1]);
    });

    it('has one man at each position, however they are moved about', () => {
        const { header, cards } = newGame();
        const moves = fc.array(fc.tuple(fc.nat(8), fc.constantFrom<Position>(...FIELD_POSITIONS, 'DH')));
        const holds = (all) => {
            const card = all.reduce((moved, [index, position]) => withPosition(moved, index, position, header.away), cards.away);
            const fielded = card.map(({ position }) => position).filter((position) => position !== 'DH');
            expect(fielded.sort()).toEqual([...FIELD_POSITIONS].sort());
        };
        fc.assert(fc.property(moves, holds), { seed: 15 });
    });

    it('calls a player by his surname, his number or his place', () => {
        const { record, header, cards } = newGame();
        const called = (name: string, number = '') => newPlayer(header.away, tidyText(name), number).shortName;
        expect([called('Ren Sano'), called('佐野\u3000蓮'), called('', '18')]).toEqual(['Sano', '佐野', '#18']);
        expect(withLineups(record, cards, '').players.slice(7, 9)).toMatchObject([{ name: 'Batter 8' }, { name: 'Pitcher' }]);
    });

    it('starts from the last lineup, but gives nobody the figures of a nameless man', () => {
        const { record, header, cards } = newGame();
        const sano = newPlayer(header.away, 'Sano', '8');
        const last = withLineups(record, { ...cards, away: withBatter(cards.away, 3, sano) }, '');
        const card = cardOf(mergeSavedTeams([savedTeamOf(last, 'away')])[0], header);
        expect(card[3].player).toEqual(sano);
        expect(card[0].player.id).not.toBe(cards.away[0].player.id);
    });

    it('knows a team and a time however they are typed', () => {
        const { header } = newGame();
        expect(teamNamed([header.away], ' ＮＯＲＴＨ ')).toBe(header.away);
        const times = ['13:30', '１３３０', '', '25:00'].map((typed) => startTimeOf('2027-07-10', typed));
        expect(times).toEqual(['2027-07-10T04:30:00.000Z', '2027-07-10T04:30:00.000Z', null, undefined]);
    });

    it("offers each club's farm team once, under the id that the phone already knows it by", () => {
        const [giants, ...others] = teamsFor('npbFarm', []);
        const imported = { ...giants, id: 'npb-9001' };
        expect(giants).toMatchObject({ clubId: 'npb-1', league: 'farm_central' });
        expect(teamsFor('npbFarm', [imported])).toEqual([imported, ...others]);
    });

    it('moves the tie-break with the last inning', () => {
        expect(withInnings(RULE_SETS.highSchoolRegional, 7)).toMatchObject({
            tieBreak: { fromInning: 8 },
            mercy: [{ afterInning: 5 }],
        });
    });
});

describe('a game of runs only', () => {
    const { record, header } = newGame('npb');
    const blanks = (count: number): number[] => Array(count).fill(0);

    it('reads back as it was entered, and undoes a run or a half at a time', () => {
        const holds = (halves: number[], runs: number) => {
            const report = reportOf([...halves, runs]);
            expect(gameUpdateSchema.safeParse({ ...record, report }).error).toBeUndefined();
            expect(halvesOf(reportUndone(report))).toEqual(runs > 0 ? [...halves, runs - 1] : halves);
        };
        fc.assert(fc.property(fc.array(fc.nat(12)), fc.nat(3), holds), { seed: 15 });
    });

    it.each([
        ['a home lead after the top of the ninth', [0, 1, ...blanks(15)], true],
        ["the visitors' lead after the top of the ninth", [1, ...blanks(16)], false],
        ['a tie after nine', blanks(18), false],
        ['a tie after twelve', blanks(24), true],
    ])('knows whether %s ends it', (_, halves, isOver) => {
        expect(isLastHalf(header, halves)).toBe(isOver);
    });

    it('ends in a walk-off, which an undo reopens with its run', () => {
        const halves = [...blanks(17), 1];
        const report = finalReportOf(header, halves, '2027-07-10T12:00:00.000Z');
        expect(scoreGame({ ...record, report }).game).toMatchObject({ ending: 'walk_off', isCalled: false });
        expect(reportUndone(report)).toEqual(reportOf(halves));
    });
});
