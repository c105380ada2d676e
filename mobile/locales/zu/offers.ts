import type english from '../en/offers';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
