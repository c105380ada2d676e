import type english from '../en/wallet';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
