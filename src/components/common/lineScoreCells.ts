import type { Game, Side } from '@/domain';

/** A side's row as a scoreboard writes it: blank for a half to come, X for one not needed, and 2x for a walk-off. */
export function lineScoreCells({ lineScore, scheduledInnings, ending }: Game, side: Side): string[] {
    const begun = Math.max(lineScore.away.innings.length, lineScore.home.innings.length);
    return Array.from({ length: Math.max(begun, scheduledInnings) }, (_, index) => {
        const runs = String(lineScore[side].innings[index] ?? '');
        if (side === 'away' || index !== begun - 1 || !ending) return runs;
        return ending === 'walk_off' ? `${runs}x` : 'X';
    });
}
