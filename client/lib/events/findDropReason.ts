import { type FeedRecord, getText, MAX_PARAMETERS_LENGTH } from './feedRecords';

const MAX_UID_LENGTH = 500;
const PRIVATE_CLASSES = ['PRIVATE', 'CONFIDENTIAL'];

export function isPrivateRecord(record: FeedRecord): boolean {
  return PRIVATE_CLASSES.includes(getText(record, 'CLASS').toUpperCase());
}

/** Google Calendar publishes such a record in place of an event whose details are hidden. */
function isBusyPlaceholder(record: FeedRecord, title: string): boolean {
  return (
    title === 'Busy' && getText(record, 'DESCRIPTION') === '' && getText(record, 'LOCATION') === ''
  );
}

/** Returns why record is not listed, whatever its dates are. */
export function findDropReason(record: FeedRecord, title: string): string | undefined {
  const uid = getText(record, 'UID');
  if (record.hasOversizedParameters) {
    return `the parameters of a property exceed ${MAX_PARAMETERS_LENGTH} characters`;
  }
  if (uid === '') return 'UID is missing';
  if (uid.length > MAX_UID_LENGTH) return `UID exceeds ${MAX_UID_LENGTH} characters`;
  if (getText(record, 'STATUS').toUpperCase() === 'CANCELLED') return 'STATUS is CANCELLED';
  if (isPrivateRecord(record)) return `CLASS is ${getText(record, 'CLASS')}`;
  if (isBusyPlaceholder(record, title)) return 'the record is a free/busy placeholder';
  if (title === '') return 'SUMMARY is missing';
  return undefined;
}
