import { useState, type ReactElement } from 'react';
import { FilterPills } from '@/components/common';
import { Columns, Section } from '@/components/statLines';
import { battingSide, isUnderWay, isUpcoming, sideOfTeam, teamOn, type ScoredGame, type Side } from '@/domain';
import { useIsTablet } from '@/hooks';
import { names, t } from '@/locales';
import { useAppSelector } from '@/state';
import BattingTable from './BattingTable';

/** Both sides' batters on a tablet. A phone shows one side: at first the one at bat, or else the fan's own. */
export default function Batting({ scored }: { scored: ScoredGame }): ReactElement {
    const { team, sides } = names;
    const isTablet = useIsTablet();
    const { game } = scored;
    const ownSide = useAppSelector(({ preferences }) => sideOfTeam(game, preferences.favoriteTeamId ?? ''));
    const [side, setSide] = useState(isUnderWay(game) && game.half ? battingSide(game.half) : (ownSide ?? sides[0]));
    const nameOf = (each: Side): string => team(teamOn(scored, each));

    if (isTablet) {
        const [left, right] = sides.map((each) => (
            <Section key={each} title={t('boxScore.battingOf', { team: nameOf(each) })} testID={`batting-${each}`}>
                <BattingTable scored={scored} side={each} />
            </Section>
        ));
        return <Columns left={left} right={right} />;
    }
    const options = sides.map((value) => ({ value, label: nameOf(value) }));
    return (
        <Section
            title={t(isUpcoming(game) ? 'boxScore.lineup' : 'boxScore.batting')}
            aside={<FilterPills label={t('boxScore.team')} options={options} value={side} onChange={setSide} />}
            testID={`batting-${side}`}
        >
            <BattingTable scored={scored} side={side} />
        </Section>
    );
}
