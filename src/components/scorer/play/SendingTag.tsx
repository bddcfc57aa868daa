import type { ReactElement } from 'react';
import { Tag } from '@/components/common';
import { say } from '@/locales/scorerText';
import { isShutOut, unsentOf, type OutboxState } from '@/state/scoring';

export default function SendingTag({ sheet }: { sheet: OutboxState }): ReactElement {
    const { count } = unsentOf(sheet);
    const trouble = sheet.isStored
        ? sheet.refusal && say(isShutOut(sheet) ? 'sending.shutOut' : 'sending.refused')
        : say('sending.notStored');
    const tone = trouble ? 'danger' : count === 0 ? 'success' : sheet.hasSignal ? 'neutral' : 'warning';
    return (
        <Tag testID="sending" tone={tone} size={12} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {[trouble, count > 0 ? say('sending.unsent', { count }) : say('sending.allSent')].filter(Boolean).join(' · ')}
        </Tag>
    );
}
