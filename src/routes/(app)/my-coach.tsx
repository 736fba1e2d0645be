export { MyCoachScreen as default } from '@/screens/my-coach';
