import type english from '../en/jobs';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
