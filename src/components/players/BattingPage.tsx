import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AfterFirstFrame, Columns, FigureTiles, LastFive } from '@/components/statLines';
import AppearanceRow from './AppearanceRow';
import HotZones from './HotZones';
import { appearancesOf } from './playerFacts';
import type { PlayerProps } from './roleProps';
import SeasonLine from './SeasonLine';
import ThisGame from './ThisGame';

function BattingPage({ scored, playerId }: PlayerProps): ReactElement {
    const batter = { scored, playerId, role: 'batting' } as const;
    const appearances = appearancesOf(scored, playerId);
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
                                {appearances.length > 0 && (
                                    <View>
                                        {appearances.map((appearance) => (
                                            <AppearanceRow key={appearance.id} scored={scored} plateAppearance={appearance} />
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
