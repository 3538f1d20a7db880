export { Entrance as default } from '@/components/navigation/Entrance';
