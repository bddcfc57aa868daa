export { FavoriteScreen as default } from '@/components/menu';
