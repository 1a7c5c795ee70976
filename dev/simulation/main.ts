// Usage: npm run simulate -- --seed N --payments N
import { parseArgs } from 'node:util';
import { startInProcessBackend } from '../harness/startInProcessBackend';
import { auditRecords } from './audit/auditRecords';
import { loadAuditInput } from './audit/loadAuditInput';
import { runSimulation } from './runSimulation';

// Emulator queries slow down as a project grows, so a long run uses a new project for each batch.
const BATCH_SIZE = 500;
const PARTNER_TIMEOUT_MS = 1500;

function parseCount(name: string, text: string, min: number): number {
  if (!/^\d{1,9}$/.test(text) || Number(text) < min) {
    console.error(`--${name} expects an integer from ${min} to 999999999, not "${text}".`);
    process.exit(2);
  }
  return Number(text);
}

function printCounts(title: string, values: string[]): void {
  console.log(`\n${title}`);
  for (const value of [...new Set(values)].sort()) {
    console.log(
      `  ${value.padEnd(30)}${String(values.filter((other) => other === value).length).padStart(6)}`,
    );
  }
}

const { values: options } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, payments: { type: 'string', default: '300' } },
});
const seed = parseCount('seed', options.seed, 0);
const paymentCount = parseCount('payments', options.payments, 1);

const outcomes: string[] = [];
const faults: string[] = [];
const refusalCodes: string[] = [];
const violations: string[] = [];
let refundCount = 0;

for (let firstIndex = 0; firstIndex < paymentCount; firstIndex += BATCH_SIZE) {
  const backend = await startInProcessBackend({ partnerTimeoutMs: PARTNER_TIMEOUT_MS });
  try {
    const batchSeed = (seed + firstIndex * 1_000_003) % 2 ** 31;
    const simulation = await runSimulation(
      backend,
      batchSeed,
      Math.min(BATCH_SIZE, paymentCount - firstIndex),
    );
    const auditInput = await loadAuditInput(backend, simulation.journal);
    outcomes.push(...auditInput.transactions.map(({ type, status }) => `${type} ${status}`));
    faults.push(...simulation.paymentFaults.filter((fault) => fault !== null));
    refusalCodes.push(...simulation.refusalCodes);
    refundCount += simulation.journal.refundedTransactionIds.length;
    violations.push(...auditRecords(auditInput));
  } catch (error) {
    console.error(`The simulation failed with seed ${seed}.`, backend.logger.entries.slice(-3));
    throw error;
  }
  await backend.close();
}

printCounts("Transactions by type and status, with each user's first card fee", outcomes);
printCounts('Payments by fault', faults);
printCounts('Refusals by code', refusalCodes);
const faultPercent = Math.round((100 * faults.length) / paymentCount);
console.log(['', ...violations].join('\n'));
console.log(
  `Seed ${seed}: ${paymentCount} payments, ${faultPercent}% with a fault, ${refundCount} dispute refunds, ${violations.length} violations`,
);
process.exit(violations.length === 0 ? 0 : 1);
