export { EditNameScreen as default } from '@/screens/edit-name';
