import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, StaleNotice } from '@/components/common';
import type { Game } from '@/domain';
import { useNames, type LiveDocument } from '@/hooks';

interface GameNoticesProps {
    game: Game;
    source: LiveDocument<unknown>;
}

/** Why nothing is happening: play has stopped, or the network has. */
export default function GameNotices({ game, source }: GameNoticesProps): ReactElement {
    const { t } = useTranslation();
    const note = useNames().wording(game.stoppage);
    return (
        <>
            {game.status === 'suspended' && (
                <Notice icon="alert" style={styles.banner}>
                    {note ? t('game.suspendedFor', { note }) : t('game.suspended')}
                </Notice>
            )}
            <StaleNotice {...source} style={styles.banner} />
        </>
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
});
