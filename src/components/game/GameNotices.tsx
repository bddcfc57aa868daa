import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, StaleNotice } from '@/components/common';
import { isUpcoming, type Game } from '@/domain';
import { type LiveDocument } from '@/hooks';
import { names, t } from '@/locales';

interface GameNoticesProps {
    game: Game;
    source: LiveDocument<unknown>;
}

/** Why nothing is happening: the start is delayed, play has stopped, or the network has. */
export default function GameNotices({ game, source }: GameNoticesProps): ReactElement {
    const isHeldUp = game.status === 'suspended' || (isUpcoming(game) && game.stoppage);
    return (
        <>
            {isHeldUp && (
                <Notice icon="alert" style={styles.banner}>
                    {names.wording(game.stoppage) || t('game.suspended')}
                </Notice>
            )}
            <StaleNotice {...source} style={styles.banner} />
        </>
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
});
