import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components/common';
import { teamOn } from '@/domain';
import { useAwake, useFreshFigures, useLiveDocument } from '@/hooks';
import { names, t } from '@/locales';
import { gameResource, useAppSelector } from '@/state';
import GameBar from './GameBar';
import GameBoard from './GameBoard';
import { GAME_TABS } from './GameTabs';
import { useAbsence } from './useAbsence';

/** Game Detail. */
export default function GameView(): ReactElement {
    const params = useLocalSearchParams<{ id: string; tab?: string }>();
    const isFocused = useIsFocused();
    const source = useLiveDocument(gameResource(params.id), !isFocused);
    const { document: scored, error, isStale, refresh } = source;
    useFreshFigures(params.id);
    useAwake(scored?.game.status === 'live' && isFocused);
    const isInForeground = useAppSelector(({ device }) => device.isInForeground);
    const absence = useAbsence(scored, isFocused && isInForeground && !isStale);

    const tab = GAME_TABS.find((key) => key === params.tab) ?? 'live';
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
