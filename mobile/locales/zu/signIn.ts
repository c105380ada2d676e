import type english from '../en/signIn';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
