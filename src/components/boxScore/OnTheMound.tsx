import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { gameLineOf, PitcherDay, PlayerName } from '@/components/players';
import { Section } from '@/components/statLines';
import { outingOf, playerIn, type ScoredGame } from '@/domain';

export default function OnTheMound({ scored }: { scored: ScoredGame }): ReactElement | null {
    const { t } = useTranslation();
    const pitcherId = scored.game.matchup?.pitcherId;
    const counts = pitcherId && gameLineOf(scored, pitcherId, 'pitching');
    if (!pitcherId || !counts) return null;
    return (
        <Section
            title={t('boxScore.onTheMound')}
            aside={<PlayerName player={playerIn(scored, pitcherId)} role="pitching" size={16} standalone />}
            testID="on-the-mound"
        >
            <PitcherDay counts={counts} outing={outingOf(scored, pitcherId)} />
        </Section>
    );
}
