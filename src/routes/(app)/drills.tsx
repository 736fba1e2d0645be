export { DrillLibraryScreen as default } from '@/screens/drill-library';
