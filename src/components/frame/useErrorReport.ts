import { useEffect } from 'react';
import { reportNonFatal } from '@/services';

export function useErrorReport(error: Error): void {
    useEffect(() => reportNonFatal(error), [error]);
}
