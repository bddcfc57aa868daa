import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AfterFirstFrame, Columns, FigureTiles, LastFive } from '@/components/statLines';
import HotZones from './HotZones';
import { turnsOf } from './playerFacts';
import type { PlayerProps } from './roleProps';
import SeasonLine from './SeasonLine';
import ThisGame from './ThisGame';
import TurnAtBat from './TurnAtBat';

function BattingPage({ scored, playerId }: PlayerProps): ReactElement {
    const batter = { scored, playerId, role: 'batting' } as const;
    const turns = turnsOf(scored, playerId);
    return (
        <Columns
            left={
                <>
                    <ThisGame {...batter}>
                        {(counts) => (
                            <>
                                <FigureTiles
                                    role="batting"
                                    spellsOut
                                    counts={counts}
                                    lead={['ab', 'h', 'rbi', 'r']}
                                    rest={['hr', 'bb', 'hbp', 'so', 'sb', 'e']}
                                />
                                {turns.length > 0 && (
                                    <View>
                                        {turns.map((turn) => (
                                            <TurnAtBat key={turn.id} scored={scored} plateAppearance={turn} />
                                        ))}
                                    </View>
                                )}
                            </>
                        )}
                    </ThisGame>
                    <SeasonLine {...batter} />
                </>
            }
            right={
                <AfterFirstFrame>
                    <HotZones scored={scored} playerId={playerId} />
                    <LastFive {...batter} />
                </AfterFirstFrame>
            }
        />
    );
}

export default memo(BattingPage);
