export { NotificationsScreen as default } from '@/components/menu';
