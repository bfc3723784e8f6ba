import { createStartMatcher } from './createStartMatcher';
import { expandRecord, type FeedWindow, type OccurrenceTimes } from './expandRecord';
import { type FeedRecord, findProperty, getText, InvalidRecordError } from './feedRecords';
import { type FeedTime, formatFeedTime, parseFeedTime } from './feedTime';
import { findDropReason, isPrivateRecord } from './findDropReason';

export interface Occurrence extends OccurrenceTimes {
  /** The UID plus the start before any override. */
  id: string;
  title: string;
  record: FeedRecord;
}

export interface DroppedRecord {
  uid: string;
  title: string;
  reason: string;
}

interface RecordResult {
  title: string;
  occurrences: Occurrence[];
  /** The start that an override replaces. */
  overriddenStart?: FeedTime;
  dropReason?: string;
}

interface ExpandedSeries {
  occurrences: Occurrence[];
  droppedRecords: DroppedRecord[];
}

function isOverride(record: FeedRecord): boolean {
  return findProperty(record, 'RECURRENCE-ID') !== undefined;
}

function evaluateRecord(
  record: FeedRecord,
  defaultTitle: string,
  window: FeedWindow,
): RecordResult {
  const uid = getText(record, 'UID');
  const title = getText(record, 'SUMMARY') || defaultTitle;
  const recurrenceId = findProperty(record, 'RECURRENCE-ID');
  const result: RecordResult = {
    title,
    occurrences: [],
    dropReason: findDropReason(record, title),
  };
  try {
    result.overriddenStart = recurrenceId && parseFeedTime(recurrenceId, window.timezone);
    if (result.dropReason !== undefined) return result;

    const overriddenStartText = result.overriddenStart && formatFeedTime(result.overriddenStart);
    result.occurrences = expandRecord(record, window).map((times) => ({
      ...times,
      id: `${uid}/${overriddenStartText ?? formatFeedTime(times.start, times.startMs)}`,
      title,
      record,
    }));
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    result.dropReason = error.message;
  }
  return result;
}

/** records are all those with one UID: the series itself and its overrides, in any order. */
export function expandSeries(
  uid: string,
  records: FeedRecord[],
  window: FeedWindow,
): ExpandedSeries {
  const seriesRecords = records.filter((record) => !isOverride(record));
  // An override must not reveal the title of a private series.
  const publicRecord = seriesRecords.find((record) => !isPrivateRecord(record));
  const seriesTitle = publicRecord ? getText(publicRecord, 'SUMMARY') : '';

  // First pass: the overrides. A dropped one still removes its occurrence.
  const overrideResults = records
    .filter(isOverride)
    .map((record) => evaluateRecord(record, seriesTitle, window));
  const overrideOccurrences = overrideResults.flatMap(({ occurrences }) => occurrences);
  const isOverridden = createStartMatcher(
    overrideResults.flatMap(({ overriddenStart }) => overriddenStart ?? []),
    window.timezone,
  );

  // Second pass: the series, without the overridden occurrences.
  const seriesResults = seriesRecords.map((record) => evaluateRecord(record, '', window));
  const seriesOccurrences = seriesResults
    .flatMap(({ occurrences }) => occurrences)
    .filter((occurrence) => !isOverridden(occurrence));

  const occurrencesById = new Map(
    [...seriesOccurrences, ...overrideOccurrences].map((occurrence) => [occurrence.id, occurrence]),
  );
  return {
    occurrences: [...occurrencesById.values()],
    droppedRecords: [...overrideResults, ...seriesResults].flatMap(({ title, dropReason }) =>
      dropReason === undefined ? [] : { uid, title, reason: dropReason },
    ),
  };
}
