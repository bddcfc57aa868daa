import type { ReactElement, ReactNode } from 'react';
import { DecisionTag, Footnote, Section } from '@/components/statLines';
import { isCalledOff, isUpcoming, type Counts } from '@/domain';
import { t } from '@/locales';
import { absenceFrom, gameLineOf } from './playerFacts';
import type { RoleProps } from './roleProps';

/** A player's day, or why he has none. */
export default function ThisGame({
    scored,
    playerId,
    role,
    children,
}: RoleProps & { children: (counts: Counts) => ReactNode }): ReactElement {
    const { game } = scored;
    const counts = isUpcoming(game) || isCalledOff(game) ? undefined : gameLineOf(scored, playerId, role);
    return (
        <Section title={t('players.today')} aside={<DecisionTag counts={counts} />} testID="this-game">
            {counts ? children(counts) : <Footnote>{t(`players.notPlayed.${absenceFrom(game)}`)}</Footnote>}
            {counts && game.coverage !== 'pitches' && <Footnote>{t('players.noPitches')}</Footnote>}
        </Section>
    );
}
