import {checkServerPackages, runPython} from './python';

checkServerPackages();
runPython(
  'manage.py spectacular --urlconf config.urls --file openapi.yaml --validate --fail-on-warn'.split(
    ' ',
  ),
);
