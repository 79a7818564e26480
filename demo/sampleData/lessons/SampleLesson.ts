export interface SampleLesson {
  title: string;
  /** Markdown. */
  body: string;
  isDraft?: boolean;
  hasAttachments?: boolean;
}
