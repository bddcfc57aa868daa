import { memo, type ReactElement } from 'react';
import { AfterFirstFrame, Columns, LastFive } from '@/components/statLines';
import { outingOf } from '@/domain';
import InningBars from './InningBars';
import OutingCharts from './OutingCharts';
import PitcherDay from './PitcherDay';
import type { PlayerProps } from './roleProps';
import SeasonLine from './SeasonLine';
import ThisGame from './ThisGame';

function PitchingPage({ scored, playerId }: PlayerProps): ReactElement {
    const outing = outingOf(scored, playerId);
    const pitcher = { scored, playerId, role: 'pitching' } as const;
    return (
        <Columns
            left={
                <>
                    <ThisGame {...pitcher}>{(counts) => <PitcherDay counts={counts} outing={outing} />}</ThisGame>
                    <SeasonLine {...pitcher} />
                    {outing.length > 0 && <InningBars outing={outing} />}
                </>
            }
            right={
                <AfterFirstFrame>
                    {outing.length > 0 && <OutingCharts outing={outing} />}
                    <LastFive {...pitcher} />
                </AfterFirstFrame>
            }
        />
    );
}

export default memo(PitchingPage);
