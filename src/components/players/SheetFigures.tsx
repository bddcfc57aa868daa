import type { ReactElement } from 'react';
import { Columns, LastFive } from '@/components/statLines';
import { outingOf, playerIn } from '@/domain';
import { useStatLines } from '@/hooks';
import InningBars from './InningBars';
import OutingCharts from './OutingCharts';
import type { RoleProps } from './roleProps';
import SeasonLine from './SeasonLine';
import ThisGame from './ThisGame';
import ZoneGrid from './ZoneGrid';

function HotZones({ scored, playerId, role }: RoleProps): ReactElement {
    const { status, linesOf } = useStatLines(scored, 'zone');
    return <ZoneGrid role={role} status={status} lines={linesOf(playerId)} bats={playerIn(scored, playerId)?.bats} />;
}

/** The body of a player's sheet, as a batter or as a pitcher. */
export default function SheetFigures(player: RoleProps): ReactElement {
    const outing = player.role === 'pitching' ? outingOf(player.scored, player.playerId) : [];
    const left = (
        <>
            <ThisGame {...player} />
            <SeasonLine {...player} />
            {outing.length > 0 && <InningBars outing={outing} />}
        </>
    );
    const right = (
        <>
            {player.role === 'batting' && <HotZones {...player} />}
            {outing.length > 0 && <OutingCharts outing={outing} />}
            <LastFive {...player} />
        </>
    );
    return <Columns left={left} right={right} />;
}
