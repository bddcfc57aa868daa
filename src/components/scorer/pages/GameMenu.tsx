import type { ReactElement } from 'react';
import { Icon } from '@/components/common';
import { MenuRow, MenuSection, SwitchRow } from '@/components/menu';
import { isRunsOnly } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { desk, isShutOut } from '@/state/scoring';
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
            <Stoppages />
            <MenuSection>
                {PAGES.filter((name) => hasPlays || name === 'details').map((name) => (
                    <MenuRow
                        key={name}
                        title={say(`menu.${name}`)}
                        right={<Icon name="chevronRight" size={20} />}
                        onPress={() => openPage({ name })}
                    />
                ))}
                {hasPlays && (
                    <SwitchRow
                        title={say('menu.mirror')}
                        value={isMirrored}
                        onChange={(isOn) => desk.choose({ isMirrored: isOn })}
                    />
                )}
            </MenuSection>
        </>
    );
}
