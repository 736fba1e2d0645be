export { SessionSummaryScreen as default } from '@/screens/session-summary';
