import { createContext, useContext, useEffect } from 'react';

export const UnsavedContext = createContext<(isUnsaved: boolean) => void>(() => undefined);

/** Has the sheet around a form ask before it closes on something that he has typed. */
export function useUnsaved(isUnsaved: boolean): void {
    const setIsUnsaved = useContext(UnsavedContext);
    useEffect(() => {
        setIsUnsaved(isUnsaved);
        return () => setIsUnsaved(false);
    }, [isUnsaved, setIsUnsaved]);
}
