import type english from '../en/places';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
