import { fileURLToPath } from 'node:url';

// The bundle, server/dist/main.js, is as deep as this file, so these hold in both.
const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const migrationsFolder = inPackage('server/migrations');
export const webBuildFolder = inPackage('mobile/dist');
