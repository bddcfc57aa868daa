import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StatusTag, TopBar } from '@/components/common';
import type { GameStatus } from '@/domain';
import { useDelay } from '@/hooks';
import DelayControl from './DelayControl';

/** On a narrower phone, or with larger text, the title needs the whole bar. */
const ROOM_FOR_TAG = 360;

interface GameBarProps {
    title: string;
    /** Left out while the screen is not keeping up with the game. */
    status?: GameStatus;
}

function GameBar({ title, status }: GameBarProps): ReactElement {
    const { width, fontScale } = useWindowDimensions();
    const hasTag = useDelay() === 0 && (status === 'live' || status === 'suspended') && width / fontScale >= ROOM_FOR_TAG;
    const controls = (
        <>
            {hasTag && <StatusTag game={{ status, isCalled: false }} />}
            <DelayControl />
        </>
    );
    return <TopBar title={title} right={controls} />;
}

export default memo(GameBar);
