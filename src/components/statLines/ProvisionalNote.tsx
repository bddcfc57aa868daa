import type { ReactElement } from 'react';
import type { Figures } from '@/domain';
import { t } from '@/locales';
import Footnote from '../common/Footnote';

/** Explains the mark, where any of these lines can show it. */
export default function ProvisionalNote({ lines }: { lines: (Figures | undefined)[] }): ReactElement | null {
    const count = (['er', 'rbi'] as const).find((name) => lines.some((line) => line?.provisional?.[name] !== undefined));
    return count ? <Footnote>{t(`figures.provisional.${count}`)}</Footnote> : null;
}
