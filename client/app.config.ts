// Expo compiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';
import { createAppConfig } from './config/createAppConfig';

export default createAppConfig({
  name: 'Sameway',
  applicationId: 'app.sameway.mobile',
  scheme: 'sameway',
  clientDirectory: '.',
  extraPlugins: ['./config/withRequiredVariables', './config/withoutDevClient'],
});
