export { BankPanel as default } from '@/components/panels/bank/BankPanel';
