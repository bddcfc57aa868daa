import type { ReactElement } from 'react';
import { batterOf, defense, offense } from '@/domain';
import { say } from '@/locales/scorerText';
import { Key, KeyRow } from '../parts';
import { nameIn } from '../wording';
import { useBook } from './useBook';
import { usePages } from './usePages';

/** The pitcher and the batter. A tap replaces either. */
export default function MatchupKeys(): ReactElement {
    const { state } = useBook();
    const openPage = usePages();
    const { pitcherId, pitching } = defense(state);
    const pitches = say('matchup.pitches', { count: pitching.get(pitcherId)?.pitches ?? 0 });
    return (
        <KeyRow>
            <Key
                testID="pitcher"
                caption={`${say('matchup.pitcher')} · ${pitches}`}
                label={nameIn(state, pitcherId)}
                onPress={() => openPage({ name: 'substitute', role: 'pitcher' })}
            />
            <Key
                testID="batter"
                caption={say('matchup.batter', { slot: offense(state).slot })}
                label={nameIn(state, batterOf(offense(state)))}
                onPress={() => openPage({ name: 'substitute', role: 'pinch_hitter' })}
            />
        </KeyRow>
    );
}
