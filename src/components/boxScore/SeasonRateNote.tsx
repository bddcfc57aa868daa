import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/statLines';
import type { StatRole } from '@/domain';
import type { StatLines } from '@/hooks';

interface SeasonRateNoteProps {
    text: string;
    season: StatLines;
    role: StatRole;
    lines: { playerId: string }[];
}

/** Says what the season figures in a table of several players rest on. */
export default function SeasonRateNote({ text, season, role, lines }: SeasonRateNoteProps): ReactElement {
    const { t } = useTranslation();
    const isPartial = lines.some(({ playerId }) => season.lineOf(playerId, role)?.partial);
    const caveat = season.status === 'failed' ? t('figures.failed') : isPartial && t('boxScore.partialRate');
    return <Footnote>{caveat ? text + t('plays.betweenSentences') + caveat : text}</Footnote>;
}
