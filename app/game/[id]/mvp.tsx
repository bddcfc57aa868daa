export { MvpScreen as default } from '@/components/mvp';
