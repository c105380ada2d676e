import type english from '../en/offer';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
