export { SessionSetupScreen as default } from '@/screens/session-setup';
