import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ToastContext, type Toast } from '@/hooks';
import { t } from '@/locales';
import { useAppSelector } from '@/state';
import ToastLayer from './ToastLayer';

/** The layer, and the library behind it, load with the first toast. */
export default function ToastHost({ children }: PropsWithChildren): ReactElement {
    const [toast, setToast] = useState<Toast>();
    const isStorageFailing = useAppSelector((state) => state.device.isStorageFailing);
    const [wasFailing, setWasFailing] = useState(false);
    if (isStorageFailing !== wasFailing) {
        setWasFailing(isStorageFailing);
        if (isStorageFailing) setToast({ message: t('common.notSaved') });
    }

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && <ToastLayer toast={toast} />}
        </ToastContext>
    );
}
