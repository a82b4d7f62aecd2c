import 'tsx/cjs';
import { createAppConfig } from '@sameway/client/config/createAppConfig';

export default createAppConfig({
  name: 'Sameway Dev',
  applicationId: 'app.sameway.mobile.dev',
  scheme: 'sameway-dev',
  clientDirectory: '../../client',
});
