import { RULE_SETS, scoreGame } from '@/domain';
import { scorebook } from '@/domain/testing';

describe('the end of a game', () => {
    it('leaves out the home half that is not needed', () => {
        const { game } = scorebook().halves(1).homeRuns(1).time('2027-07-10T12:00:00Z').finish().scored();
        expect(game).toMatchObject({ status: 'final', inning: 9, half: 'top', outs: 0, matchup: null, isCalled: false });
        expect(game).toMatchObject({ ending: 'home_half_not_needed', endedAt: '2027-07-10T12:00:00.000Z' });
        expect(game.lineScore.home.innings).toEqual([1, 0, 0, 0, 0, 0, 0, 0, null]);
    });

    it('stops a walk-off at the winning run, unless it is a home run', () => {
        const loaded = () => scorebook().halves(17).play('walk').play('walk').play('walk');
        const book = loaded().play('single', '3-H 2-H 1-2');
        expect(book.scored().game).toMatchObject({ status: 'final', homeScore: 1, ending: 'walk_off' });
        expect(book.scored().plateAppearances.at(-1).rbi).toBe(1);
        expect(loaded().homeRuns(1).scored().game).toMatchObject({ homeScore: 4, ending: 'walk_off' });
    });

    it('gives a walk-off hit only as many bases as the winning run needed', () => {
        const walkOff = (first, moves) => scorebook().halves(17).play(first).play('double', moves);
        expect(walkOff('triple', '3-H').scored().plateAppearances.at(-1).result).toBe('single');
        expect(walkOff('triple', '3-H').line('batting', 'home', 'b8')).toMatchObject({ h: 1, doubles: 0, rbi: 1 });
        expect(walkOff('double', '2-H').line('batting', 'home', 'b8').doubles).toBe(1);
    });

    it('is a tie at 3-3 after 12 innings, with no winner or loser', () => {
        const book = scorebook().homeRuns(3).halves(1).homeRuns(3).finish();
        expect(book.scored().game).toMatchObject({ status: 'final', inning: 12, awayScore: 3, homeScore: 3, isCalled: false });
        expect(book.scored().game.decisions).toMatchObject({ win: null, loss: null });
        expect(book.line('pitching', 'home', 'p1')).toMatchObject({ w: 0, l: 0 });
    });

    it('ends an all-star game level after nine, and plays on in MLB', () => {
        expect(scorebook({ rules: RULE_SETS.npbAllStar }).halves(18).scored().game.status).toBe('final');
        expect(scorebook({ rules: RULE_SETS.mlbPostseason }).halves(30).scored().game).toMatchObject({
            status: 'live',
            inning: 16,
        });
    });

    it("counts a tie-break runner's run as unearned, with no plate appearance", () => {
        const book = scorebook({ rules: RULE_SETS.mlb }).halves(18);
        book.add({ kind: 'placed_runner', playerId: book.player('away', 'b9'), base: 2 }).play('double', '2-H');
        expect(book.line('batting', 'away', 'b9')).toMatchObject({ r: 1, pa: 3 });
        expect(book.line('pitching', 'home', 'p1')).toMatchObject({ r: 1, er: 0 });
    });

    it('charges a tie-break runner to the pitcher who begins the inning, whichever is announced first', () => {
        const book = scorebook({ rules: RULE_SETS.mlb }).halves(18);
        book.add({ kind: 'placed_runner', playerId: book.player('away', 'b9'), base: 2 });
        book.substitute('home', 'pitcher', 'p2').outs(1).substitute('home', 'pitcher', 'p3').play('double', '2-H');
        expect(['p1', 'p2', 'p3'].map((who) => book.line('pitching', 'home', who).r)).toEqual([0, 1, 0]);
    });

    it('is called when rain ends it after seven, with no invented zeros', () => {
        const note = { en: 'Rain', ja: '降雨' };
        const { game } = scorebook().homeRuns(1).halves(14).status('final', { note }).scored();
        expect(game).toMatchObject({
            status: 'final',
            isCalled: true,
            inning: 7,
            half: 'bottom',
            stoppageNote: 'Rain',
            ending: null,
        });
        expect(game.lineScore.away.innings).toHaveLength(7);
    });

    it('gives no zero to a half that the rain cuts short', () => {
        const book = scorebook().homeRuns(1).halves(10).add({ kind: 'pitch', result: 'ball' });
        expect(book.status('final').scored().game.lineScore.away.innings).toEqual([1, 0, 0, 0, 0, null]);
    });

    it.each([
        ['highSchoolRegional', 10, 5],
        ['highSchoolRegional', 7, 7],
        ['nationalEarlyRound', 15, 5],
        ['nationalEarlyRound', 10, 7],
        ['highSchool', 15, 9],
    ])('under %s rules, ends a lead of %i after %i innings', (rules, runs, innings) => {
        const { game } = scorebook({ rules: RULE_SETS[rules] }).homeRuns(runs).finish().scored();
        expect(game).toMatchObject({ inning: innings, isCalled: innings < 9 });
        expect(game.lineScore.home.innings).toHaveLength(innings);
    });

    it('lets an exhibition play its last half', () => {
        const book = scorebook({ phase: 'exhibition' }).halves(1).homeRuns(1).halves(17);
        expect(book.status('final').scored().game).toMatchObject({ inning: 9, half: 'bottom', isCalled: false, ending: null });
    });
});

describe('a stoppage', () => {
    it('keeps the count and runners until another day', () => {
        const book = scorebook()
            .play('double')
            .pitches('BC')
            .status('suspended', { note: { ja: '降雨' } });
        expect(book.scored().game).toMatchObject({ status: 'suspended', stoppageNote: '降雨', balls: 1, strikes: 1 });
        const { game } = book.time('2027-07-11T03:00:00Z').pitches('B').scored();
        expect(game).toMatchObject({
            status: 'live',
            stoppageNote: null,
            balls: 2,
            date: '2027-07-10',
            resumeDates: ['2027-07-11'],
        });
    });

    it('shows no score or lines for a postponed game or a no-game', () => {
        for (const book of [scorebook().status('postponed'), scorebook().homeRuns(2).status('cancelled')]) {
            const { game, batting } = book.scored();
            expect(game).toMatchObject({ awayScore: null, homeRuns: [], lineScore: { away: { innings: [], runs: null } } });
            expect(batting).toEqual([]);
        }
    });
});

describe('official figures', () => {
    const report = { status: 'final', score: { away: 2, home: 0 } };

    it('make a game of a score alone, with the rest unknown', () => {
        const { game } = scoreGame({ id: 'a', header: scorebook().header, report });
        expect(game).toMatchObject({ coverage: 'score', awayScore: 2, inning: null });
        expect(game.lineScore.away).toEqual({ innings: [], runs: 2, hits: null, errors: null });
    });

    it("take over from the engine's lines at the final, and not before", () => {
        const book = scorebook().homeRuns(2);
        const box = { players: [], lines: [{ playerId: book.player('home', 'p1'), pitching: { er: 1 } }] };
        const homeStarter = () => scoreGame({ ...book.record(), box }).pitching.find(({ side }) => side === 'home').values;
        expect(homeStarter().er).toBe(2);
        book.finish();
        expect(homeStarter()).toMatchObject({ er: 1, outs: 27 });
    });

    it('take no ending, hits or errors from a log that stops before the end', () => {
        const record = scorebook().halves(1).homeRuns(1).halves(8).record();
        const homeWin = { status: 'final', score: { away: 0, home: 1 } };
        const gameWith = (report) => scoreGame({ ...record, report }).game;
        expect(gameWith(homeWin)).toMatchObject({ ending: null, lineScore: { home: { runs: 1, hits: null, errors: null } } });
        expect(gameWith({ ...homeWin, called: true })).toMatchObject({
            ending: 'home_half_not_needed',
            lineScore: { home: { hits: 1 } },
        });
    });

    it('give lines, hits and home runs with no plays', () => {
        const { header, players } = scorebook();
        const box = { players, lines: [{ playerId: players[0].id, batting: { ab: 4, h: 3, hr: 2 } }] };
        const { game, lineup } = scoreGame({ id: 'a', header, report, box });
        expect(game).toMatchObject({ coverage: 'box', lineScore: { away: { hits: 3 } } });
        expect([game.homeRuns.length, lineup.length]).toEqual([2, 1]);
    });
});

describe('names', () => {
    it('puts a Latin initial before a shared surname in katakana', () => {
        const record = scorebook().record();
        const players = [
            ['Hugo', 'ウーゴ'],
            ['Mateo', 'マテオ'],
        ].map(([en, ja]) => ({
            ...record.players[0],
            id: en,
            name: `${en} Soto`,
            shortName: 'Soto',
            nameJa: `${ja}・ソト`,
            shortNameJa: 'ソト',
        }));
        expect(scoreGame({ ...record, events: [], players }).players.map(({ shortNameJa }) => shortNameJa)).toEqual([
            'H.ソト',
            'M.ソト',
        ]);
    });

    it('gives two players with one surname a letter more', () => {
        const record = scorebook().record();
        const twin = { ...record.players[0], id: 'twin', name: 'Sho Fujii', nameJa: '藤井 翔' };
        const { players } = scoreGame({ ...record, players: [...record.players, twin] });
        expect([players[0], players.at(-1), players[1]].map((player) => `${player.shortName} ${player.shortNameJa}`)).toEqual([
            'R. Fujii 藤井蓮',
            'S. Fujii 藤井翔',
            'Sano 佐野',
        ]);
    });
});
