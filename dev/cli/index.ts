import { createInterface } from 'node:readline';

import { evaluateExpression, formatResult } from '@/lib/calculator/calculation';
import { ANGLE_MODES, type AngleMode } from '@/lib/calculator/functions';

import { describeFile } from './describeFile';
import { describeSplit } from './describeSplit';

const USAGE = `Usage: npm run -s cli -- read FILE...
       npm run -s cli -- split FILE...
       npm run -s cli -- calc deg|rad < EXPRESSIONS`;

async function printResults(angleMode: AngleMode): Promise<void> {
  let answer = 0;
  for await (const source of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const result = evaluateExpression(source, { angleMode, answer });
    if (result !== null && !Number.isNaN(result)) answer = result;
    console.log(formatResult(result));
  }
}

async function runCommand([command, ...operands]: string[]): Promise<void> {
  const angleMode = ANGLE_MODES.find((mode) => mode === operands[0]);
  if (command === 'calc' && angleMode) {
    await printResults(angleMode);
  } else if (command === 'read' && operands.length > 0) {
    for (const filePath of operands) console.log(JSON.stringify(await describeFile(filePath)));
  } else if (command === 'split' && operands.length > 0) {
    for (const filePath of operands) console.log(JSON.stringify(await describeSplit(filePath)));
  } else {
    console.error(USAGE);
    process.exitCode = 2;
  }
}

void runCommand(process.argv.slice(2));
