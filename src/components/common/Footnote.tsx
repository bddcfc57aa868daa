import type { PropsWithChildren, ReactElement } from 'react';
import Label from './Label';

/** Small, quiet text: a caption, what figures rest on, or why there are none. */
export default function Footnote({ children }: PropsWithChildren): ReactElement {
    return (
        <Label size={12} muted>
            {children}
        </Label>
    );
}
