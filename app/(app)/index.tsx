export { Panel as default } from '@/components/panel/Panel';
