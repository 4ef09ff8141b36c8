export { CalculatorPanel as default } from '@/components/panels/calculator/CalculatorPanel';
