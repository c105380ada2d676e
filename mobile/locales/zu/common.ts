import type english from '../en/common';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
