import type { ReactElement } from 'react';
import { Columns, LastFive } from '@/components/statLines';
import { playerIn } from '@/domain';
import { useStatLines } from '@/hooks';
import type { PlayerProps } from './roleProps';
import SeasonLine from './SeasonLine';
import ThisGame from './ThisGame';
import ZoneGrid from './ZoneGrid';

export default function BattingPage({ scored, playerId }: PlayerProps): ReactElement {
    const batter = { scored, playerId, role: 'batting' } as const;
    const zones = useStatLines(scored, 'zone');
    return (
        <Columns
            left={
                <>
                    <ThisGame {...batter} />
                    <SeasonLine {...batter} />
                </>
            }
            right={
                <>
                    <ZoneGrid
                        role="batting"
                        status={zones.status}
                        lines={zones.linesOf(playerId)}
                        bats={playerIn(scored, playerId)?.bats}
                    />
                    <LastFive {...batter} />
                </>
            }
        />
    );
}
