import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { BoxScoreTab } from '@/components/boxScore';
import { SwipeTabs } from '@/components/common';
import { DataTab } from '@/components/data';
import { LineupsTab } from '@/components/lineups';
import { LiveTab, type LogJump } from '@/components/live';
import { MediaTab } from '@/components/media';
import type { Absence, ScoredGame } from '@/domain';
import { t } from '@/locales';

export const GAME_TABS = ['live', 'box', 'lineups', 'data', 'media'] as const;
const TABS = GAME_TABS.map((key) => ({ key, label: t(`game.tabs.${key}`) }));
export type GameTab = (typeof GAME_TABS)[number];

interface PageProps {
    tab: GameTab;
    scored: ScoredGame;
    jump?: LogJump;
    absence?: Absence;
}

const PAGES: Record<GameTab, (props: Omit<PageProps, 'tab'>) => ReactElement> = {
    live: LiveTab,
    box: BoxScoreTab,
    lineups: LineupsTab,
    data: DataTab,
    media: MediaTab,
};

/** A page out of sight keeps the game as it last drew it, so that a pitch costs only the page on show. */
function Page({ tab, scored, jump, absence, isShown }: PageProps & { isShown: boolean }): ReactElement {
    const [drawn, setDrawn] = useState(scored);
    if (isShown && drawn !== scored) setDrawn(scored);
    const Content = PAGES[tab];
    const page = useMemo(() => <Content scored={drawn} jump={jump} absence={absence} />, [Content, drawn, jump, absence]);
    const deferred = useDeferredValue(page);
    // The Live tab shows a pitch at once. The others' long tables are updated by a render that a touch can interrupt.
    return tab === 'live' ? page : deferred;
}

interface GameTabsProps extends PageProps {
    onTab: (tab: GameTab) => void;
}

export default function GameTabs({ tab, onTab, ...page }: GameTabsProps): ReactElement {
    return (
        <SwipeTabs
            tabs={TABS}
            value={tab}
            onChange={onTab}
            renderTab={(key) => <Page tab={key} isShown={key === tab} {...page} />}
        />
    );
}
