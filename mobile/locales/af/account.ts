import type english from '../en/account';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
