import { memo, type ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components/common';
import { teamOn, type Absence, type ScoredGame } from '@/domain';
import { type LiveDocument } from '@/hooks';
import { names, t } from '@/locales';
import GameBar from './GameBar';
import GameBoard from './GameBoard';
import type { GameTab } from './GameTabs';

interface GameFrameProps {
    source: LiveDocument<ScoredGame>;
    tab: GameTab;
    absence?: Absence;
}

function GameFrame({ source, tab, absence }: GameFrameProps): ReactElement {
    const { document: scored, error, isStale, refresh } = source;
    const title = scored
        ? t('game.title', { away: names.team(teamOn(scored, 'away')), home: names.team(teamOn(scored, 'home')) })
        : t('common.appName');
    return (
        <Screen>
            <GameBar title={title} status={isStale ? undefined : scored?.game.status} />
            {scored && <GameBoard key={scored.game.id} scored={scored} source={source} tab={tab} absence={absence} />}
            {!scored && <NotLoaded error={error} onRetry={refresh} />}
        </Screen>
    );
}

export default memo(GameFrame);
