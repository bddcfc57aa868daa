import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StatusTag, TopBar } from '@/components/common';
import type { GameStatus } from '@/domain';
import { useDelay } from '@/hooks';
import { textWidth } from '@/styles';
import DelayControl from './DelayControl';

/** On a narrower phone, or with larger text, the title needs the whole bar. */
const ROOM_FOR_TAG = 360;
/** Two long names get smaller type: more than this many square characters, or as wide. */
const LONG_TITLE = { characters: 12, size: 14 };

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
    const titleSize = textWidth(title, 1) > LONG_TITLE.characters ? LONG_TITLE.size : undefined;
    return <TopBar title={title} titleSize={titleSize} right={controls} />;
}

export default memo(GameBar);
