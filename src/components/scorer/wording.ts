import type { GameState, Header, ImpossiblePlay, Player, Pitch, Side } from '@/domain';
import type { Situation } from '@/domain/scoring';
import { names, t } from '@/locales';
import { say } from '@/locales/scorerText';
import type { ApiProblem } from '@/state';

const WORDED_PROBLEMS = [
    'wrong_scorer_code',
    'revoked_scorer_code',
    'not_your_game',
    'other_writer',
    'game_removed',
    'too_many_requests',
] as const;

export function serverRefusalText(code: string): string {
    const worded = WORDED_PROBLEMS.find((each) => each === code);
    return worded ? say(`problem.${worded}`) : say('problem.refused', { code });
}

export const problemText = (problem: ApiProblem): string =>
    problem.kind === 'refused' && problem.status < 500
        ? serverRefusalText(problem.code ?? String(problem.status))
        : say('problem.unreachable');

export const nameIn = ({ players }: GameState, playerId: string | null | undefined): string =>
    names.player(players.get(playerId ?? ''));

export const refusalText = (state: GameState, { code, playerIds }: ImpossiblePlay): string =>
    say(`refusal.${code}`, { player: nameIn(state, playerIds[0]) });

/** "18 Kitano", or his stand-in name alone. */
export function numberedName(player: Player): string {
    const name = names.fullPlayer(player);
    return player.number === null || name.startsWith('#') ? name : `${player.number} ${name}`;
}

export const versusText = ({ away, home }: Pick<Header, Side>): string =>
    say('versus', { away: names.team(away), home: names.team(home) });

export const standingText = ({ header, teams }: GameState): string =>
    say('log.score', {
        away: names.team(header.away),
        home: names.team(header.home),
        awayRuns: teams.away.runs,
        homeRuns: teams.home.runs,
    });

export const placeText = ({ inning, half, outs }: Situation): string =>
    `${t(`common.inning.${half}`, { inning })} · ${say('log.outs', { count: outs })}`;

export const pitchDetailsText = ({ pitchType, speedKmh }: Partial<Pick<Pitch, 'pitchType' | 'speedKmh'>>): string[] => [
    ...(pitchType ? [t(`pitches.type.${pitchType}`)] : []),
    ...(speedKmh ? [t('pitches.speed', { speed: speedKmh })] : []),
];
