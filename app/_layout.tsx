export { AppFrame as default } from '@/components/frame';
