export { AppRoot as default } from '@/features/shell/AppRoot';
export { Crashed as ErrorBoundary } from '@/features/shell/DeadEnds';
