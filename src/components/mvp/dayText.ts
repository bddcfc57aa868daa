import { gameLineOf } from '@/components/players';
import { figureOf, type ScoredGame } from '@/domain';
import { inningsText, t } from '@/locales';

/** What a player did in the game, in a few words to vote by. Undefined where he did nothing, or nothing is known. */
export function dayText(scored: ScoredGame, playerId: string): string | undefined {
    const atBat = gameLineOf(scored, playerId, 'batting') ?? {};
    const outing = gameLineOf(scored, playerId, 'pitching') ?? {};
    const parts = [
        outing.outs !== undefined && inningsText(outing.outs),
        outing.r !== undefined && t('live.figure.r', { value: outing.r }),
        atBat.ab && t('live.hitsInAtBats', { h: figureOf('h', atBat), ab: atBat.ab }),
        atBat.hr && t('live.figure.hr', { value: atBat.hr }),
        atBat.rbi && t('live.figure.rbi', { value: atBat.rbi }),
    ];
    return parts.filter(Boolean).join(t('live.betweenFigures')) || undefined;
}
