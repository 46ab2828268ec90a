export { Entrance as default } from '@/features/shell/Entrance';
