export { RecordRow } from './RecordRow';
export { RecordTypeIcon } from './RecordTypeIcon';
export { SyncBadge } from './SyncBadge';
