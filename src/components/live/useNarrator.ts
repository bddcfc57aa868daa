import { useMemo } from 'react';
import { BASE_NAMES, gainOf, SIDES, type LogEntry, type Play, type ScoredGame, type Team } from '@/domain';
import { usePlayText } from '@/hooks';
import { battedBallText, names, t } from '@/locales';

const OUTS = ['none', 'one', 'two'] as const;
const BASES = ['empty', 'first', 'second', 'firstSecond', 'third', 'firstThird', 'secondThird', 'loaded'] as const;
/** A smaller change in the chance to win would only clutter the log. */
const NOTABLE_GAIN = 0.05;

/** Puts one game's plays into words. It outlives a pitch, so rows that take it are not redrawn. */
export interface Narrator {
    teams: Team[];
    /** "Batting 3rd · one out, second and third". Empty for a gap in the plays. */
    setting: (play: Play) => string;
    sentence: (entry: LogEntry) => string;
    /** The batted ball's tracking, who made the outs, and what it did to the chance to win. */
    details: (play: Play) => string[];
}

export function useNarrator({ players, teams }: ScoredGame): Narrator {
    const { describeEntry } = usePlayText(players);
    return useMemo(() => {
        const nameOf = (playerId: string | undefined): string => names.player(players.find(({ id }) => id === playerId));

        const setting: Narrator['setting'] = ({ entry, appearance }) => {
            if (entry.kind === 'gap' || !appearance) return '';
            const { slot, isPinch, batterId } = appearance;
            const { before } = entry.kind === 'running' ? entry : appearance;
            const kind = entry.kind === 'running' ? 'running' : isPinch ? 'pinch' : 'slot';
            const occupied = BASE_NAMES.reduce((bits, base, index) => bits + (before.runners[base] ? 2 ** index : 0), 0);
            return t(`live.setting.${kind}`, {
                slot,
                batter: nameOf(batterId),
                outs: t(`live.setting.outs.${OUTS[before.outs] ?? 'two'}`),
                bases: t(`live.setting.bases.${BASES[occupied] ?? 'empty'}`),
            });
        };

        const details: Narrator['details'] = (play) => {
            const ball = play.entry.kind === 'result' ? play.entry.ball : undefined;
            const fielders = (play.fielderIds.length > 0 ? (ball?.fielders ?? []) : []).map(
                (position, index) => `${t(`players.position.${position}`)}\u00a0${nameOf(play.fielderIds[index])}`
            );
            const { side, gain } = gainOf(play);
            const team = teams[SIDES.indexOf(side)];
            const swing =
                team && gain >= NOTABLE_GAIN
                    ? t('live.chance.gain', { team: names.team(team), points: Math.round(100 * gain) })
                    : '';
            return [battedBallText(ball), fielders.join(' → '), swing].filter(Boolean);
        };

        // The line above it has already named the batter.
        const sentence: Narrator['sentence'] = (entry) => describeEntry(entry, { omitBatter: true });
        return { teams, setting, sentence, details };
    }, [players, teams, describeEntry]);
}
