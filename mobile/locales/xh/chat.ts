import type english from '../en/chat';
import type { Words } from '../words';

export default {} satisfies Words<typeof english>;
