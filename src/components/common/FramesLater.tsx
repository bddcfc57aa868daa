import type { ReactNode } from 'react';
import { useNextFrame } from '@/hooks';

interface FramesLaterProps {
    frames: number;
    children: ReactNode;
}

/** Shows its children at once, and each change to them that many frames late. */
export default function FramesLater({ frames, children }: FramesLaterProps): ReactNode {
    const shown = useNextFrame(children);
    return frames > 1 ? <FramesLater frames={frames - 1}>{shown}</FramesLater> : shown;
}
