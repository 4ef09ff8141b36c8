export { NewBankEntryPanel as default } from '@/components/panels/bank/NewBankEntryPanel';
