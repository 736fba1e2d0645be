export { LivePuttingScreen as default } from '@/screens/live-putting';
