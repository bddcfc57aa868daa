import type { ReactElement } from 'react';
import { Label } from '@/components/common';
import { battingSide, otherSide, type EventBody, type EventOf } from '@/domain';
import { takingPosition, type OpenPosition } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { FielderKeys, Heading, Key, KeyGrid, KeyRow } from '../parts';
import { nameIn } from '../wording';
import { useBook } from './useBook';
import { usePages } from './usePages';

export function TieBreakPrompt({ placed }: { placed: EventBody<EventOf<'placed_runner'>>[] }): ReactElement {
    const { state, enter } = useBook();
    const openPage = usePages();
    return (
        <>
            <Heading>{say('due.tieBreak')}</Heading>
            {placed.map(({ base, playerId }) => (
                <Label key={base} size={16} align="center">
                    {`${say(`base.${base}`)} · ${nameIn(state, playerId)}`}
                </Label>
            ))}
            <KeyGrid columns={1}>
                <Key label={say('due.otherRunners')} onPress={() => openPage({ name: 'situation' })} />
                <Key size={16} tone="main" label={say('due.place')} onPress={() => enter(placed)} />
            </KeyGrid>
        </>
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
