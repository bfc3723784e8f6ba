import { expandRecord, type FeedWindow, type OccurrenceTimes } from './expandRecord';
import { type FeedRecord, findProperty, getText, InvalidRecordError } from './feedRecords';
import { type FeedTime, parseFeedTime } from './feedTime';

export interface Occurrence extends OccurrenceTimes {
  record: FeedRecord;
  title: string;
  /** The start before an override moved the occurrence. */
  originalStart: FeedTime;
}

export interface DroppedRecord {
  uid: string;
  title: string;
  reason: string;
}

interface ExpandedSeries {
  occurrences: Occurrence[];
  droppedRecords: DroppedRecord[];
}

const MAX_UID_LENGTH = 500;

/** records are all those with one UID: the series itself and its overrides, in any order. */
export function expandSeries(
  uid: string,
  records: FeedRecord[],
  window: FeedWindow,
): ExpandedSeries {
  const overrideRecords = records.filter((record) => record.has('RECURRENCE-ID'));
  const seriesRecords = records.filter((record) => !record.has('RECURRENCE-ID'));
  const seriesTitle = seriesRecords[0] ? getText(seriesRecords[0], 'SUMMARY') : '';
  const overriddenStarts: FeedTime[] = [];
  const droppedRecords: DroppedRecord[] = [];

  function listOccurrences(record: FeedRecord, title: string): Occurrence[] {
    if (uid === '') throw new InvalidRecordError('UID is missing');
    if (uid.length > MAX_UID_LENGTH) {
      throw new InvalidRecordError(`UID exceeds ${MAX_UID_LENGTH} characters`);
    }

    const recurrenceId = findProperty(record, 'RECURRENCE-ID');
    const overriddenStart = recurrenceId && parseFeedTime(recurrenceId, window.timezone);
    if (overriddenStart) overriddenStarts.push(overriddenStart);

    if (getText(record, 'STATUS').toUpperCase() === 'CANCELLED') {
      throw new InvalidRecordError('STATUS is CANCELLED');
    }
    if (title === '') throw new InvalidRecordError('SUMMARY is missing');
    return expandRecord(record, overriddenStart ? [] : overriddenStarts, window).map((times) => ({
      ...times,
      record,
      title,
      originalStart: overriddenStart ?? times.start,
    }));
  }

  // The overrides come first, so that overriddenStarts is complete when the series is expanded.
  const occurrences = [...overrideRecords, ...seriesRecords].flatMap((record) => {
    const title = getText(record, 'SUMMARY') || seriesTitle;
    try {
      return listOccurrences(record, title);
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) throw error;
      droppedRecords.push({ uid, title, reason: error.message });
      return [];
    }
  });
  return { occurrences, droppedRecords };
}
