import { useEffect, useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline, type LiveDocument } from '@/hooks';
import { dates, t } from '@/locales';
import Notice from './Notice';

// Most refreshes land sooner, and a banner that came and went would shake the screen.
const GRACE_MS = 1200;

interface StaleNoticeProps extends Pick<LiveDocument<unknown>, 'isStale' | 'updatedAt' | 'error'> {
    style?: StyleProp<ViewStyle>;
}

/** Says how old a document is, while it may be behind the game. */
export default function StaleNotice({ isStale, ...notice }: StaleNoticeProps): ReactElement | null {
    return isStale ? <AgeNotice {...notice} /> : null;
}

function AgeNotice({ updatedAt, error, style }: Omit<StaleNoticeProps, 'isStale'>): ReactElement | null {
    const isOnline = useIsOnline();
    const [isOverdue, setIsOverdue] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsOverdue(true), GRACE_MS);
        return () => clearTimeout(timer);
    }, []);

    if (updatedAt === null || !(isOverdue || error)) return null;
    const age = t('common.lastUpdated', { time: dates.time(updatedAt) });
    return (
        <Notice icon="clock" style={style}>
            {[age, dates.otherDay(updatedAt), t(isOnline ? 'common.reconnecting' : 'common.offline')].filter(Boolean).join(' · ')}
        </Notice>
    );
}
