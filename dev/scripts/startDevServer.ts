import { DEV_DIRECTORY, runExpoCli } from '@/dev/server/expoCli';

runExpoCli(['start', '--localhost', ...process.argv.slice(2)], DEV_DIRECTORY);
