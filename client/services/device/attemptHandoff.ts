import type { HandoffResult } from '@/services/LinkOpener';

/** Converts the rejection of a call to another app into a result. */
export async function attemptHandoff(handoff: Promise<unknown>): Promise<HandoffResult> {
  try {
    await handoff;
    return { status: 'done' };
  } catch {
    return { status: 'failed' };
  }
}
