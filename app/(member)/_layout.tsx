export { MemberGate as default } from '@/features/shell/MemberGate';
