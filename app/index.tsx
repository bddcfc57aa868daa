export { GameListScreen as default } from '@/components/gameList';
