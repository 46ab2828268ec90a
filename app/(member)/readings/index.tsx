export { ReadingsScreen as default } from '@/features/reading/ReadingsScreen';
