export { MeasureGreenScreen as default } from '@/screens/measure-green';
