import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LoadFailure, Placeholder, Screen, StatusTag, TopBar } from '@/components/common';
import { teamOn } from '@/domain';
import { useAwake, useDelay, useGame, useNames } from '@/hooks';
import DelayControl from './DelayControl';
import GameBoard from './GameBoard';
import { GAME_TABS, type GameTab } from './GameTabs';

/** On a narrower phone the title needs the whole bar. */
const ROOM_FOR_TAG = 360;

const showTab = (tab: GameTab): void => router.setParams({ tab });

/** Game Detail. */
export default function GameView(): ReactElement {
    const { t } = useTranslation();
    const names = useNames();
    const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
    const isFocused = useIsFocused();
    const source = useGame(id, !isFocused);
    const { document: scored, error, isStale, refresh } = source;
    const isLive = scored?.game.status === 'live';
    const isUpToTheSecond = useDelay() === 0 && isLive && !isStale;
    const hasRoom = useWindowDimensions().width >= ROOM_FOR_TAG;
    useAwake(isLive && isFocused);

    const title = scored
        ? t('game.title', { away: names.team(teamOn(scored, 'away')), home: names.team(teamOn(scored, 'home')) })
        : '';
    const controls = (
        <>
            {isUpToTheSecond && hasRoom && <StatusTag game={scored.game} />}
            <DelayControl />
        </>
    );
    return (
        <Screen>
            <TopBar title={title || t('common.appName')} right={controls} />
            {scored && (
                <GameBoard
                    key={id}
                    scored={scored}
                    source={source}
                    tab={GAME_TABS.find((key) => key === tab) ?? 'live'}
                    onTab={showTab}
                />
            )}
            {!scored && (error ? <LoadFailure error={error} onRetry={refresh} /> : <Placeholder kind="loading" />)}
        </Screen>
    );
}
