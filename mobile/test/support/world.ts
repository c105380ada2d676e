import { worldAt } from '../../../e2e/support/world';

export { home, january, kmFromHome, newPhone, startOfTest } from '../../../e2e/support/world';

export const world = worldAt(process.env.EXPO_PUBLIC_API_URL);
