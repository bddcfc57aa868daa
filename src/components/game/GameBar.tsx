import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StatusTag, TopBar } from '@/components/common';
import { useDelay } from '@/hooks';
import DelayControl from './DelayControl';

/** On a narrower phone, or with larger text, the title needs the whole bar. */
const ROOM_FOR_TAG = 360;

interface GameBarProps {
    title: string;
    /** Play goes on, and the screen is keeping up with it. */
    isLive: boolean;
}

function GameBar({ title, isLive }: GameBarProps): ReactElement {
    const { width, fontScale } = useWindowDimensions();
    const hasTag = useDelay() === 0 && isLive && width / fontScale >= ROOM_FOR_TAG;
    const controls = (
        <>
            {hasTag && <StatusTag game={{ status: 'live', isCalled: false }} />}
            <DelayControl />
        </>
    );
    return <TopBar title={title} right={controls} />;
}

export default memo(GameBar);
