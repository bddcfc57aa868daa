export { ScorerRoute as default } from '@/components/scorer';
