import { useState, type ReactElement } from 'react';
import { Label, Notice, Sheet } from '@/components/common';
import { say } from '@/locales/scorerText';
import { UnsavedContext } from '../parts';
import { useBook } from '../play/useBook';
import { usePages, type Page } from '../play/usePages';
import ChangesPage from './ChangesPage';
import DetailsPage from './DetailsPage';
import GameMenu from './GameMenu';
import LineupsPage from './LineupsPage';
import LogPage from './LogPage';
import NamesPage from './NamesPage';
import NotePage from './NotePage';
import SendingPage from './SendingPage';
import SituationPage from './SituationPage';
import SubstitutePage from './SubstitutePage';

const PLAIN_PAGES = {
    log: LogPage,
    menu: GameMenu,
    sending: SendingPage,
    situation: SituationPage,
    lineups: LineupsPage,
    names: NamesPage,
    details: DetailsPage,
    note: NotePage,
};

function titleOf(page: Page): string {
    if (page.name === 'substitute') return say(`role.${page.role}`);
    return page.name === 'log' || page.name === 'menu' || page.name === 'sending'
        ? say(`${page.name}.title`)
        : say(`menu.${page.name}`);
}

function renderPage(page: Page): ReactElement {
    if (page.name === 'substitute') return <SubstitutePage role={page.role} base={page.base} />;
    if (page.name === 'changes') return <ChangesPage side={page.side} slot={page.slot} />;
    if (page.name === 'count') return <SituationPage isCountOnly />;
    const Plain = PLAIN_PAGES[page.name];
    return <Plain />;
}

/** One sheet for all the pages, so that one can lead to another. */
export default function PageSheet({ page }: { page: Page }): ReactElement {
    const { refusal, dismissRefusal } = useBook();
    const openPage = usePages();
    const [isUnsaved, setIsUnsaved] = useState(false);
    const [isLeaving, setIsLeaving] = useState(false);
    const close = (): void => {
        dismissRefusal();
        openPage(null);
    };
    const title = titleOf(page);
    const header = (
        <>
            <Label role="heading" size={17} weight="semibold">
                {title}
            </Label>
            {refusal && <Notice tone="danger">{refusal}</Notice>}
            {isUnsaved && isLeaving && <Notice action={{ label: say('review.discard'), onPress: close }}>{say('unsaved')}</Notice>}
        </>
    );
    return (
        <Sheet testID="scorer-page" label={title} header={header} onClose={isUnsaved ? () => setIsLeaving(true) : close}>
            <UnsavedContext value={setIsUnsaved}>{renderPage(page)}</UnsavedContext>
        </Sheet>
    );
}
