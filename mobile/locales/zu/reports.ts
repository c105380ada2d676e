import type english from '../en/reports';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
