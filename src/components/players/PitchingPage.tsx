import type { ReactElement } from 'react';
import { Columns, LastFive } from '@/components/statLines';
import { outingOf } from '@/domain';
import InningBars from './InningBars';
import OutingCharts from './OutingCharts';
import type { PlayerProps } from './roleProps';
import SeasonLine from './SeasonLine';
import ThisGame from './ThisGame';

export default function PitchingPage({ scored, playerId }: PlayerProps): ReactElement {
    const outing = outingOf(scored, playerId);
    const pitcher = { scored, playerId, role: 'pitching' } as const;
    return (
        <Columns
            left={
                <>
                    <ThisGame {...pitcher} />
                    <SeasonLine {...pitcher} />
                    {outing.length > 0 && <InningBars outing={outing} />}
                </>
            }
            right={
                <>
                    {outing.length > 0 && <OutingCharts outing={outing} />}
                    <LastFive {...pitcher} />
                </>
            }
        />
    );
}
