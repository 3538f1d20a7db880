export { TemplateEditor as default } from '@/components/library/TemplateEditor';
