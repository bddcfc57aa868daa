import { Fragment, type ReactElement } from 'react';
import { PlayerName } from '@/components/players';
import { Fact } from '@/components/statLines';
import { groupBy, playerIn, teamOn, type ScoredGame } from '@/domain';
import { useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import { numberHomeRuns, type HomeRun } from './boxLines';
import TeamLine from './TeamLine';

const HOME_RUN_KINDS = ['1', '2', '3', '4'] as const;

export default function HomeRuns({ scored }: { scored: ScoredGame }): ReactElement {
    const season = useStatLines(scored, 'season');
    const homeRuns = numberHomeRuns(scored.game.homeRuns, (playerId) => {
        const line = season.lineOf(playerId, 'batting');
        return line?.partial ? undefined : line?.values.hr;
    });
    const renderHomeRun = ({ playerId, inning, runs, pitcherId, seasonNumber }: HomeRun, index: number): ReactElement => {
        const kind = runs && HOME_RUN_KINDS[runs - 1];
        const detail = [
            inning !== null && t('players.inning', { inning }),
            kind ? t(`boxScore.homeRun.runs.${kind}`) : null,
            pitcherId && t('boxScore.homeRun.off', { name: names.player(playerIn(scored, pitcherId)) }),
        ]
            .filter(Boolean)
            .join(t('boxScore.listSeparator'));
        return (
            <Fragment key={index}>
                {index > 0 && t('boxScore.listSeparator')}
                <PlayerName player={playerIn(scored, playerId)} size={13} />
                {seasonNumber !== null && `\u00a0${t('boxScore.homeRun.number', { number: seasonNumber })}`}
                {detail && t('boxScore.homeRun.detail', { detail })}
            </Fragment>
        );
    };

    // With no innings their order is unknown, so each team's share a line.
    const groups = groupBy(homeRuns, (homeRun) => (homeRun.inning === null ? homeRun.side : homeRun));
    const lines = [...groups.values()].map(
        (group, index) =>
            group[0] && (
                <TeamLine key={index} team={teamOn(scored, group[0].side)}>
                    {group.map(renderHomeRun)}
                </TeamLine>
            )
    );
    return <Fact name={t('boxScore.facts.homeRuns')}>{lines.length > 0 && lines}</Fact>;
}
