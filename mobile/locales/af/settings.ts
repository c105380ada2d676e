import type english from '../en/settings';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
