import {checkServices, runPython} from './python';

checkServices({isReset: false});
runPython(
  [
    '-m',
    'pytest',
    '--numprocesses',
    'auto',
    '--maxprocesses',
    '4',
    ...process.argv.slice(2),
  ],
  {},
);
