export { MyPlansScreen as default } from '@/features/plans/MyPlansScreen';
