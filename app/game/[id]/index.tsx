export { GameView as default } from '@/components/game';
