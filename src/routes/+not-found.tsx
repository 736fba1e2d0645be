export { UnknownRouteScreen as default } from '@/screens/unknown-route';
