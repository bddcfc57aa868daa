import type { ReactElement } from 'react';
import { isRunsOnly } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { desk, isShutOut } from '@/state/scoring';
import { Key, KeyList } from '../parts';
import { useBook } from '../play/useBook';
import { usePages } from '../play/usePages';
import { useDesk } from '../useDesk';
import SendingPage from './SendingPage';
import Stoppages from './Stoppages';

const PAGES = ['changes', 'situation', 'lineups', 'names', 'note', 'details'] as const;

export default function GameMenu(): ReactElement {
    const { sheet, record } = useBook();
    const { isMirrored } = useDesk();
    const openPage = usePages();
    if (isShutOut(sheet)) return <SendingPage />;
    const hasPlays = !isRunsOnly(record);
    return (
        <>
            <KeyList>
                {PAGES.filter((name) => hasPlays || name === 'details').map((name) => (
                    <Key key={name} label={say(`menu.${name}`)} onPress={() => openPage({ name })} />
                ))}
                {hasPlays && (
                    <Key label={say('menu.mirror')} isOn={isMirrored} onPress={() => desk.choose({ isMirrored: !isMirrored })} />
                )}
            </KeyList>
            <Stoppages />
        </>
    );
}
