import type english from '../en/hours';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
