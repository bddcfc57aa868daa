import { screen } from '@testing-library/react-native';
import { renderInApp } from '@/components/__tests__/renderInApp';
import { findClub, gameToPin, scoreGame, standingsOf } from '@/domain';
import type { DayHistory, PostseasonSeries, ScoredGame, TeamSummary } from '@/domain';
import { scorebook } from '@/domain/testing';
import { afterRounds } from '@/domain/testing/seasons';
import { cardDataOf } from '../cardData';
import ListedGame from '../ListedGame';
import PinnedTeam from '../pinned/PinnedTeam';

const fields = { epoch: 'a', revision: 1, date: '2027-07-10' };
const dayOf = (games: ScoredGame[]) => ({
    ...fields,
    games: games.map(({ game }) => game),
    teams: games.flatMap(({ teams }) => teams),
    players: games.flatMap(({ players }) => players),
});
const historyAfter = (rounds: number, change: Partial<DayHistory> = {}): DayHistory => ({
    ...fields,
    season: 2027,
    standings: standingsOf(afterRounds(rounds)),
    starters: [],
    homeRunHitters: [],
    ...change,
});
const NO_SUMMARY: TeamSummary = { ...fields, lastFive: [], previous: null, next: null, series: [], postseason: null, teams: [] };

function pinned(games: ScoredGame[], history?: DayHistory, summary?: TeamSummary, teamId = 'npb-5') {
    const day = dayOf(games);
    const game = gameToPin(day.games, teamId);
    renderInApp(
        <PinnedTeam club={findClub(teamId)!} listed={{ day, history, summary }} game={game} width={350} onHide={jest.fn()} />
    );
    return screen.getByTestId('pinned');
}

function listed(scored: ScoredGame, history?: DayHistory) {
    renderInApp(<ListedGame card={cardDataOf(scored.game, dayOf([scored]), history)} width={350} isFacing />);
    return screen.getByTestId(`game-${scored.game.id}`);
}

describe('the pinned card', () => {
    const decisions = { kind: 'decisions', win: 'npb-5-p1', loss: 'npb-1-p1', save: null, holds: null } as const;
    it.each([
        ['before the game', scorebook(), /Starting nine/],
        ['live', scorebook().homeRuns(1).pitches('B'), /2 pitches.*First time up/],
        [
            'suspended',
            scorebook()
                .pitches('B')
                .status('suspended', { note: { en: 'Heavy rain' } }),
            /Heavy rain/,
        ],
        ['postponed', scorebook({ lineups: false }).status('postponed'), /Postponed/],
        ['final', scorebook().homeRuns(1).finish().add(decisions), /Win.*W Oda.*L Kitano.*Tigers HR Fujii/],
        ['on a day off', undefined, /No game/],
    ])('has a face %s', (_, book, text) => {
        expect(pinned(book ? [book.scored()] : [])).toHaveTextContent(text);
    });

    it("numbers a hitter's home runs on from his season's, and marks a count with games missing", () => {
        const homeRunHitters = [
            { gameId: 'test-1', playerId: 'npb-5-b1', before: 19 },
            { gameId: 'test-1', playerId: 'npb-5-b2', before: 4, partial: { games: 30 } },
        ];
        const card = pinned([scorebook().homeRuns(10).scored()], historyAfter(2, { homeRunHitters }));
        expect(card).toHaveTextContent(/Fujii \(20\)\w+ \(5\*\).*Fujii \(21\)/);
    });

    it.each([
        ['the lead', 'npb-5', 5, /Tigers 1stHide.*Won 43.*5\.0 ahead of 2nd$/],
        ['the gap', 'npb-1', 5, /Giants 2ndHide.*5\.0 GB$/],
        ['the magic number and the games left', 'npb-5', 20, /Magic number 5.*25 to play/],
        ['the pennant', 'npb-5', 21, /Pennant won/],
        ['the Climax Series line once the pennant is gone', 'npb-3', 19, /Pennant out of reach.*19\.0 behind 3rd/],
        ['that line to a club below it in the run-in', 'npb-3', 15, /BayStars 4thHide.*15\.0 behind 3rd/],
        ['a Climax Series place', 'npb-1', 22, /CS place won/],
    ])('tells %s', (_, teamId, rounds, text) => {
        expect(pinned([], historyAfter(rounds), NO_SUMMARY, teamId)).toHaveTextContent(text);
    });

    it.each([
        [
            { stage: 'final', wins: 3, losses: 0, headStart: 1, winsNeeded: 1, opponentWinsNeeded: 4 },
            /CS final 3–0.*One win away · Includes the 1-win/,
        ],
        [{ stage: 'japan', wins: 3, losses: 3, winsNeeded: 1, opponentWinsNeeded: 1 }, /Japan Series 3–3.*Next win takes it/],
        [{ stage: 'japan', wins: 4, losses: 3, winsNeeded: 0, opponentWinsNeeded: 1 }, /Champions of Japan.*Japan Series 4–3/],
    ] as const)('tells how a series stands: %j', (series, text) => {
        const postseason: PostseasonSeries = { opponentId: 'npb-11', ties: 0, headStart: 0, ...series };
        expect(pinned([], historyAfter(25), { ...NO_SUMMARY, postseason })).toHaveTextContent(text);
    });

    it("marks last season's place as such in the preseason, with no record or race", () => {
        const card = pinned([scorebook({ phase: 'exhibition' }).scored()], historyAfter(25, { season: 2026 }), NO_SUMMARY);
        expect(card).toHaveTextContent(/1st in 2026/);
        expect(card).not.toHaveTextContent(/143–0|Pennant/);
    });

    it("keeps last season's place marked as such beside the replay of an old game", () => {
        const replay = scorebook({ season: 2024 }).pitches('B').scored();
        const card = pinned(
            [{ ...replay, game: { ...replay.game, isReplay: true } }],
            historyAfter(25, { season: 2026 }),
            NO_SUMMARY
        );
        expect(card).toHaveTextContent(/1st in 2026/);
        expect(card).not.toHaveTextContent(/Pennant/);
    });

    it('says that a batter who has only walked has no at-bat', () => {
        expect(pinned([scorebook().play('walk').homeRuns(8).pitches('B').scored()])).toHaveTextContent(/Fujii.*No at-bat yet/);
    });

    it("gives a doubleheader's second game as the next, and then the first as the latest result", () => {
        const first = scorebook({ id: 'first', startTime: '2027-07-10T04:00:00Z' }).homeRuns(1);
        const second = scorebook({ id: 'second', startTime: '2027-07-10T09:00:00Z' }).scored();
        expect(pinned([first.scored(), second], undefined, NO_SUMMARY)).toHaveTextContent(/NextSat, Jul 10/);
        expect(pinned([first.finish().scored(), second], undefined, NO_SUMMARY)).toHaveTextContent(/Jul 10Win 1–0/);
    });

    it('says that its latest result was in the preseason', () => {
        const { game, teams } = scorebook({ phase: 'exhibition', tournament: { en: 'Preseason' } })
            .homeRuns(1)
            .finish()
            .scored();
        expect(pinned([], undefined, { ...NO_SUMMARY, previous: game, teams })).toHaveTextContent(/Jul 10.*at GiantsPreseason/);
    });

    it('gives the year of a game from another year', () => {
        const { game, teams } = scorebook({ date: '2026-10-04' }).homeRuns(1).finish().scored();
        expect(pinned([], undefined, { ...NO_SUMMARY, previous: game, teams })).toHaveTextContent(/Oct 4, 2026/);
    });
});

describe('a card in the list', () => {
    it.each([
        ['a delayed start', scorebook({ lineups: false }).status('scheduled', { note: { en: 'Rain' } }), /Delayed/],
        ['a game called after one inning', scorebook().homeRuns(1).halves(2).status('final'), /1 inning(?!s)/],
        ['a moment', scorebook().halves(17).play('triple'), /Walk-off chance|going/],
    ])('tells of %s', (_, book, text) => {
        expect(listed(book.scored())).toHaveTextContent(text);
    });

    it("gives an MLB game its clubs' records, this result included, and its Japanese players' lines", () => {
        const record = scorebook({ genre: 'mlb' }).homeRuns(1).finish().record();
        const players = record.players?.map((player) => ({
            ...player,
            isJapanese: ['npb-5-b1', 'npb-5-p1', 'npb-5-s1'].includes(player.id),
        }));
        const details = { recordsBefore: { away: { wins: 29, losses: 19 }, home: { wins: 26, losses: 22 } } };
        const scored = scoreGame({ ...record, players, details });
        expect(scored.game.japanesePlayers).toHaveLength(2);
        const history = historyAfter(1, { homeRunHitters: [{ gameId: scored.game.id, playerId: 'npb-5-b1', before: 16 }] });
        expect(listed(scored, history)).toHaveTextContent(/30–19.*26–23.*Fujii1-for-4\W+HR\W+1\sRBI\(17th HR\)Oda9\.0\sIP\W+0\sH/);
    });
});
