import { runOnServer } from '../dev/database';
import { chromiumPath } from './helpers/chromium';

// One message now, in place of a hundred failures after the build.
runOnServer('select 1')
  .then(chromiumPath)
  .catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
