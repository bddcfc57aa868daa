export { ReplayView as default } from '@/components/replay';
