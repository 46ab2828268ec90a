export { SignsScreen as default } from '@/features/signs/SignsScreen';
