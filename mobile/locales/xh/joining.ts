import type english from '../en/joining';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
