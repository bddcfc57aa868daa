import type { SerializedError } from '@reduxjs/toolkit';
import type { GameState, Header, ImpossiblePlay, Player, Pitch, Side } from '@/domain';
import type { Situation } from '@/domain/scoring';
import { names, t } from '@/locales';
import { basesText } from '@/locales/basesText';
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

export const problemText = (problem: ApiProblem | SerializedError): string =>
    'kind' in problem && problem.kind === 'refused' && problem.status < 500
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

export const scoreText = ({ away, home }: Header, awayRuns: number | null, homeRuns: number | null): string =>
    say('log.score', { away: names.team(away), home: names.team(home), awayRuns, homeRuns });

export const standingText = ({ header, teams }: GameState): string => scoreText(header, teams.away.runs, teams.home.runs);

export const placeText = ({ inning, half, outs, runners }: Situation): string =>
    `${t(`common.inning.${half}`, { inning })} · ${say('log.outs', { count: outs })} · ${basesText(runners)}`;

export const pitchDetailsText = ({ pitchType, speedKmh }: Partial<Pick<Pitch, 'pitchType' | 'speedKmh'>>): string[] => [
    ...(pitchType ? [t(`pitches.type.${pitchType}`)] : []),
    ...(speedKmh ? [t('pitches.speed', { speed: speedKmh })] : []),
];
