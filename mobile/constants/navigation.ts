import { palette } from './tokens';

/** Every screen draws its own header. */
export const stackOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: palette.page },
};
