export { BallSettingsScreen as default } from '@/screens/ball-settings';
