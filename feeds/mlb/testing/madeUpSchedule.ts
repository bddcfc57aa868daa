interface MadeUpGame {
    gamePk?: number;
    gameDate?: string;
    link?: string;
    /** MLB's code: S is scheduled, I in progress, F final and D postponed. */
    state?: string;
    score?: [away: number, home: number];
    more?: object;
}

/** A schedule file, in MLB's format, of games between the clubs of `madeUpFeed`. */
export function madeUpSchedule(...madeUp: MadeUpGame[]): string {
    const games = madeUp.map(({ gamePk = 1, gameDate = '2025-06-02T02:10:00Z', link, state = 'S', score, more }) => ({
        gamePk,
        link: link ?? `/games/${gamePk}`,
        gameType: 'R',
        season: '2025',
        gameDate,
        status: { codedGameState: state },
        teams: {
            away: {
                team: { id: 136, name: 'Seattle Mariners' },
                leagueRecord: { wins: 30, losses: 20 },
                score: score?.[0],
                probablePitcher: { id: 110, fullName: 'Sam De La Hoya Jr.' },
            },
            home: { team: { id: 119, name: 'Los Angeles Dodgers' }, leagueRecord: { wins: 25, losses: 25 }, score: score?.[1] },
        },
        ...more,
    }));
    return JSON.stringify({ dates: [{ date: '2025-06-01', games }] });
}
