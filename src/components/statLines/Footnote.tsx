import type { ReactElement } from 'react';
import { Label } from '@/components/common';

/** What figures rest on, or why there are none. */
export default function Footnote({ children }: { children: string }): ReactElement {
    return (
        <Label size={12} muted>
            {children}
        </Label>
    );
}
