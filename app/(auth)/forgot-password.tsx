export { ForgotPassword as default } from '@/components/account/ForgotPassword';
