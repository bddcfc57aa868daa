export { VideoScreen as default } from '@/components/video';
