import type { ReactElement, ReactNode } from 'react';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/config/theme';
import { LessonMarkdown } from './LessonMarkdown';

interface LessonArticleProps {
  overline: string;
  title: string;
  body: string;
  /** A chip under the title. */
  status?: ReactNode;
}

/** A lesson as learners read it. The author's preview uses it too. */
export function LessonArticle({ overline, title, body, status }: LessonArticleProps): ReactElement {
  return (
    <>
      <Stack gap={spacing.small}>
        <Text variant="chip" color="primary">
          {overline}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {status}
      </Stack>
      <LessonMarkdown markdown={body} />
    </>
  );
}
