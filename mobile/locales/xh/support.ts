import type english from '../en/support';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
