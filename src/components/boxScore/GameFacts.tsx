import { Fragment, type ReactElement, type ReactNode } from 'react';
import { batteryOf } from '@/components/lineups';
import { PlayerName } from '@/components/players';
import { Fact, Section } from '@/components/statLines';
import { isUpcoming, playerIn, teamOn, type ScoredGame, type Side, type StatRole } from '@/domain';
import { dates, language, names, t } from '@/locales';
import Hits from './Hits';
import HomeRuns from './HomeRuns';
import TeamLine from './TeamLine';

export default function GameFacts({ scored }: { scored: ScoredGame }): ReactElement {
    const { game, umpires, leftOnBase } = scored;
    const { attendance, durationMin } = game;
    const listed = (parts: (string | false | null | undefined)[]): string =>
        parts.filter(Boolean).join(t('boxScore.listSeparator'));

    const renderNames = (playerIds: string[], role: StatRole): ReactNode =>
        playerIds.map((playerId, index) => (
            <Fragment key={playerId}>
                {index > 0 && t('boxScore.listSeparator')}
                <PlayerName player={playerIn(scored, playerId)} role={role} size={13} />
            </Fragment>
        ));
    const renderBattery = (side: Side): ReactNode => {
        const { pitcherIds, catcherIds } = batteryOf(scored, side);
        return (
            <TeamLine key={side} team={teamOn(scored, side)}>
                {renderNames(pitcherIds, 'pitching')}
                {catcherIds.length > 0 && ' – '}
                {renderNames(catcherIds, 'batting')}
            </TeamLine>
        );
    };

    return (
        <Section title={t('boxScore.facts.title')} testID="game-facts">
            <HomeRuns scored={scored} />
            <Hits scored={scored} count="triples" />
            <Hits scored={scored} count="doubles" />
            <Fact name={t('boxScore.facts.batteries')}>{scored.pitching.length > 0 && names.sides.map(renderBattery)}</Fact>
            <Fact name={t('boxScore.facts.leftOnBase')}>
                {leftOnBase && listed(names.sides.map((side) => `${names.team(teamOn(scored, side))} ${leftOnBase[side]}`))}
            </Fact>
            <Fact name={t('boxScore.facts.tournament')}>{listed([names.wording(game.tournament), names.wording(game.round)])}</Fact>
            <Fact name={t('boxScore.facts.park')}>{names.wording(game.park)}</Fact>
            <Fact name={t('boxScore.facts.start')}>
                {game.startTime || isUpcoming(game)
                    ? `${dates.day(game.startTime ?? game.date)} ${dates.time(game.startTime)}`
                    : dates.day(game.date)}
            </Fact>
            <Fact name={t('boxScore.facts.umpires')}>
                {listed(umpires.map(({ post, name }) => `${t(`boxScore.post.${post}`)}\u00a0${names.wording(name)}`))}
            </Fact>
            <Fact name={t('boxScore.facts.attendance')}>
                {attendance !== null && t('boxScore.attendance', { people: attendance.toLocaleString(language) })}
            </Fact>
            <Fact name={t('boxScore.facts.duration')}>
                {durationMin !== null && t('boxScore.duration', { hours: Math.floor(durationMin / 60), minutes: durationMin % 60 })}
            </Fact>
        </Section>
    );
}
