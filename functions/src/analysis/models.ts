import type { z } from 'zod';

export interface Transcriber {
  /** `hints` are the names that the user typed, to help with their spelling. */
  transcribe(
    request: { audio: Uint8Array; hints: string[] },
    signal: AbortSignal,
  ): Promise<string>;
}

export interface AnalystRequest {
  task: 'analysis' | 'talking_points' | 'email' | 'pattern_summary';
  instructions: string;
  /** All that came from the user. It travels apart from the instructions, as JSON. */
  material: unknown;
  shape: z.ZodType;
}

export interface Analyst {
  readonly model: string;
  /** Gives parsed JSON, which the caller still has to check. */
  answer(request: AnalystRequest, signal: AbortSignal): Promise<unknown>;
}

export interface Models {
  transcriber: Transcriber;
  analyst: Analyst;
  /** For one try. Each call gets two. */
  timeoutsMs: Record<'transcription' | AnalystRequest['task'], number>;
}
