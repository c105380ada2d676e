import { buildServer } from '../../../../scripts/steps/build.js';

/** These tests run the bundle that the package ships. */
export default () => buildServer();
