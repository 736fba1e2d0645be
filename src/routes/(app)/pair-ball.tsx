export { PairBallScreen as default } from '@/screens/pair-ball';
