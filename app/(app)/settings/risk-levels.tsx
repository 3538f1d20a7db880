export { RiskLevels as default } from '@/components/risk/RiskLevels';
