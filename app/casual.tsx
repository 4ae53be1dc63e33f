export { CasualSetup as default } from '@/components/casual/CasualSetup';
