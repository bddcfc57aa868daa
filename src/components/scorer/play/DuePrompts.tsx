import { useState, type ReactElement } from 'react';
import { battingSide, offense, otherSide, type Base, type EventBody, type EventOf } from '@/domain';
import { checkpointOf, situationOf, takingPosition, type OpenPosition } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { FielderKeys, Heading, Key, KeyGrid, KeyRow } from '../parts';
import { nameIn } from '../wording';
import { useBook } from './useBook';
import { usePages } from './usePages';

/** A tap on a runner puts the batter before him in his place. */
export function TieBreakPrompt({ proposed }: { proposed: EventBody<EventOf<'placed_runner'>>[] }): ReactElement {
    const { state, enter } = useBook();
    const [chosen, setChosen] = useState<Partial<Record<Base, string>>>({});
    const placed = proposed.map((runner) => ({ ...runner, playerId: chosen[runner.base] ?? runner.playerId }));
    const order = offense(state).order.map(({ playerId }) => playerId);
    return (
        <KeyGrid title={say('due.tieBreak')} columns={1}>
            {[
                ...placed.map(({ base, playerId }) => (
                    <Key
                        key={base}
                        tone="warning"
                        caption={say('due.runner', { base: say(`base.${base}`) })}
                        label={nameIn(state, playerId)}
                        onPress={() => setChosen({ ...chosen, [base]: order.at(order.indexOf(playerId) - 1) })}
                    />
                )),
                <Key key="none" label={say('due.noRunners')} onPress={() => enter([checkpointOf(situationOf(state))])} />,
                <Key key="place" size={16} tone="main" label={say('due.place')} onPress={() => enter(placed)} />,
            ]}
        </KeyGrid>
    );
}

export function ResumePrompt(): ReactElement {
    const { state, enter } = useBook();
    const openPage = usePages();
    return (
        <KeyGrid title={t(`plays.status.${state.status}`)} columns={1}>
            <Key label={say('due.callOff')} onPress={() => openPage({ name: 'menu' })} />
            <Key size={16} tone="main" label={say('due.resume')} onPress={() => enter([{ kind: 'status', status: 'live' }])} />
        </KeyGrid>
    );
}

export function PositionPrompt({ open, onLater }: { open: OpenPosition; onLater: () => void }): ReactElement {
    const { state, enter } = useBook();
    const openPage = usePages();
    const { playerId, slot, usual } = open;
    const side = otherSide(battingSide(state.half));
    return (
        <>
            <Heading>{say('due.position', { player: nameIn(state, playerId) })}</Heading>
            <FielderKeys
                chosen={usual && [usual]}
                onPress={(position) => enter([takingPosition(side, playerId, position, slot)])}
            />
            <KeyRow>
                <Key label={say('due.later')} onPress={onLater} />
                <Key label={say('due.replace')} onPress={() => openPage({ name: 'changes', side, slot })} />
            </KeyRow>
        </>
    );
}
