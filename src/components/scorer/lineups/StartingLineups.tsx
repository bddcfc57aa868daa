import { useState, type ReactElement } from 'react';
import { Label } from '@/components/common';
import { cardOf, reportOf, withLineups, withSidesSwapped } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { desk, type OutboxState } from '@/state/scoring';
import { FormPage, Key, KeyRow } from '../parts';
import { useDesk } from '../useDesk';
import { versusText } from '../wording';
import LineupEditor from './LineupEditor';
import { useSquads } from './useSquads';

/** The step between making a game and scoring it. Fans see no lineup until he goes on. */
export default function StartingLineups({ sheet: { record } }: { sheet: OutboxState }): ReactElement {
    const { id: gameId, header } = record;
    const kept = useDesk().cards;
    const squads = useSquads(header);
    const [proposed] = useState(() => ({ away: cardOf(squads.away, header), home: cardOf(squads.home, header) }));
    const cards = kept?.gameId === gameId ? kept : proposed;

    const handleSwap = (): void => {
        desk.choose({ cards: { gameId, away: cards.home, home: cards.away } });
        desk.write(withSidesSwapped(record));
    };
    const footer = (
        <KeyRow>
            <Key label={say('setUp.runsOnly')} onPress={() => desk.write({ ...record, report: reportOf([]) })} />
            <Key
                tone="main"
                label={say('setUp.start')}
                onPress={() => desk.write(withLineups(record, cards, new Date().toISOString()))}
            />
        </KeyRow>
    );
    return (
        <FormPage title={versusText(header)} footer={footer}>
            <Label size={13} muted>
                {say('setUp.lineupHint')}
            </Label>
            <LineupEditor header={header} cards={cards} onChange={(next) => desk.choose({ cards: { ...next, gameId } })} />
            <KeyRow>
                <Key label={say('setUp.swap')} onPress={handleSwap} />
            </KeyRow>
        </FormPage>
    );
}
