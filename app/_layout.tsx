import { startCrashReports } from '@/services';

startCrashReports();

export { AppFrame as default } from '@/components/frame';
