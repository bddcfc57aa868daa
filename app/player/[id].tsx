export { PlayerScreen as default } from '@/components/playerPage';
