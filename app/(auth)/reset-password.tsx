export { NewPassword as default } from '@/components/account/NewPassword';
