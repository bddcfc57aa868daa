import { gameAlertsOf, scoreGame } from '@/domain';
import { scorebook } from '@/domain/testing';
import { alertMessage } from '../alertMessage';

jest.mock('@/locales/deviceLanguages', () => ({ deviceLanguages: () => ['ja'] }));

const NOW = Date.parse('2027-07-10T10:00:00Z');
const book = scorebook().time(NOW).homeRuns(1).halves(1).play('walk').play('walk');
book.substitute('away', 'pitcher', 'p2').play('triple', '2-H 1-H').halves(1).play('walk').play('double', '1-H');
const alerts = gameAlertsOf({ scored: book.scored(), revision: 1, previousGame: null, events: book.events, now: NOW });

it.each([
    ['fav_runs_scored', 'npb-1', '【逆転】永井が2点三塁打！', '巨2-1神（1回裏）'],
    ['fav_runs_allowed', 'npb-5', '【失点】永井が2点三塁打', '巨2-1神（1回裏）'],
    ['fav_runs_scored', 'npb-5', '【同点】井上がタイムリー二塁打！', '巨2-2神（2回表）'],
    ['fav_pitching_change', 'npb-1', '投手交代', '巨0-1神（1回裏）\n阪神：織田 → 遠藤'],
])('words %s for %s as a Japanese score page does', (key, teamId, title, body) => {
    expect(alertMessage(alerts.findLast((alert) => alert.key === key && alert.teamId === teamId)!)).toMatchObject({ title, body });
});

it('names the team when only the score tells of its runs', () => {
    const reported = (away: number) =>
        scoreGame({ id: book.id, header: book.header, report: { status: 'live', score: { away, home: 0 } } });
    const [alert] = gameAlertsOf({ scored: reported(2), revision: 2, previousGame: reported(0).game, events: [], now: NOW });
    expect(alertMessage(alert!)).toMatchObject({ title: '【先制】阪神が2点！', body: '巨0-2神' });
});
