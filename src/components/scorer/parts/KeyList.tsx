import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import KeyRow from './KeyRow';

/** Keys one under another, each at its own height. */
export default function KeyList({ children }: { children: ReactNode }): ReactElement {
    return (
        <>
            {Children.toArray(children).map((child) => (
                <KeyRow key={isValidElement(child) ? child.key : null}>{child}</KeyRow>
            ))}
        </>
    );
}
