import { useState, type ReactElement } from 'react';
import { cardOf, savedTeamOf, withLineups } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import LineupEditor from '../lineups/LineupEditor';
import { Key, KeyRow, useUnsaved } from '../parts';
import { useBook } from '../play/useBook';
import { useFinish } from './useFinish';

export default function LineupsPage(): ReactElement {
    const { record } = useBook();
    const { amend } = useFinish();
    const { header } = record;
    const [saved] = useState(() => ({
        away: cardOf(savedTeamOf(record, 'away'), header),
        home: cardOf(savedTeamOf(record, 'home'), header),
    }));
    const [cards, setCards] = useState(saved);
    useUnsaved(cards !== saved);
    return (
        <>
            <LineupEditor header={header} cards={cards} onChange={setCards} />
            <KeyRow>
                <Key tone="main" label={say('save')} onPress={() => amend(withLineups(record, cards, new Date().toISOString()))} />
            </KeyRow>
        </>
    );
}
