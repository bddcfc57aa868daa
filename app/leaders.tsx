export { LeadersScreen as default } from '@/components/leaders';
