import { listUrls } from './eventLinks';

const DELIMITER_PREFIX = '-::~:~::~';

/** Replaces each block that Google Calendar generates for a video call by the block's first URL. */
export function replaceConferenceBlocks(text: string): string {
  const lines: string[] = [];
  let blockIndex: number | null = null;
  for (const line of text.split('\n')) {
    const isDelimiter = line.trimStart().startsWith(DELIMITER_PREFIX);
    if (isDelimiter && blockIndex !== null) {
      const [meetingUrl] = listUrls(lines.splice(blockIndex).join('\n'));
      if (meetingUrl !== undefined) lines.push(meetingUrl);
      blockIndex = null;
    } else {
      if (isDelimiter) blockIndex = lines.length;
      lines.push(line);
    }
  }
  return lines.join('\n').trim();
}
