import { memo, type ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components/common';
import { teamOn, type ScoredGame } from '@/domain';
import { type LiveDocument } from '@/hooks';
import { names, t } from '@/locales';
import GameBar from './GameBar';
import GameBoard from './GameBoard';
import type { GameTab } from './GameTabs';

interface GameFrameProps {
    source: LiveDocument<ScoredGame>;
    tab: GameTab;
}

function GameFrame({ source, tab }: GameFrameProps): ReactElement {
    const { document: scored, error, isStale, refresh } = source;
    const title = scored
        ? t('game.title', { away: names.team(teamOn(scored, 'away')), home: names.team(teamOn(scored, 'home')) })
        : t('common.appName');
    return (
        <Screen>
            <GameBar title={title} isLive={scored?.game.status === 'live' && !isStale} />
            {scored && <GameBoard key={scored.game.id} scored={scored} source={source} tab={tab} />}
            {!scored && <NotLoaded error={error} onRetry={refresh} />}
        </Screen>
    );
}

export default memo(GameFrame);
