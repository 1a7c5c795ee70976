// Usage: npm run build:mobile, with the variables of mobile/.env.example set or in mobile/.env.
import { runCommand } from './runCommand';

await runCommand(async (processes) => {
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
  // A warm Metro cache ignores EXPO_PUBLIC_USE_RN_FETCH, hence --clear.
  const exportCommand = ['expo', 'export', '--clear', '--source-maps'];
  await processes.runTask('npm', ['exec', '--no', '--workspace=mobile', '--', ...exportCommand]);
});
