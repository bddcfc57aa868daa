import type { ReactElement } from 'react';
import { RUNNING_PLAYS, type Base, type RunningPlay } from '@/domain';
import { needsRunnerCheck, proposeRunning } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { Key, KeyGrid } from '../parts';
import { nameIn } from '../wording';
import { useBook } from './useBook';
import type { Pad } from './usePad';
import { usePages } from './usePages';

const ROLES = ['pinch_runner', 'temporary_runner'] as const;

/** What can befall one runner between pitches. */
export default function RunnerPad({ pad: { go }, base }: { pad: Pad; base: Base }): ReactElement {
    const { state, enter } = useBook();
    const openPage = usePages();
    const handlePlay = (kind: RunningPlay): void => {
        const play = proposeRunning(state, kind, base);
        if (needsRunnerCheck(state, play)) go({ name: 'check', lead: [], play });
        else enter([play]);
    };
    return (
        <KeyGrid title={`${say(`base.${base}`)} · ${nameIn(state, state.bases[base]?.playerId)}`} columns={2}>
            {[
                ...RUNNING_PLAYS.map((play) => <Key key={play} label={say(`running.${play}`)} onPress={() => handlePlay(play)} />),
                ...ROLES.map((role) => (
                    <Key
                        key={role}
                        tone="quiet"
                        label={say(`role.${role}`)}
                        onPress={() => openPage({ name: 'substitute', role, base })}
                    />
                )),
            ]}
        </KeyGrid>
    );
}
