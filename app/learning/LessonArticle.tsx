import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentRow } from '@/app/media/AttachmentRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/config/theme';
import { getFileId } from '@/domain/media/files';
import type { AnyFile } from '@/domain/media/types';
import { LessonMarkdown } from './LessonMarkdown';

interface LessonArticleProps {
  overline: string;
  title: string;
  body: string;
  files: AnyFile[];
  /** A chip under the title. */
  status?: ReactNode;
}

/** A lesson as learners read it. The author's preview uses it too. */
export function LessonArticle({
  overline,
  title,
  body,
  files,
  status,
}: LessonArticleProps): ReactElement {
  const { t } = useTranslation();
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
      {files.length > 0 && <SectionHeader title={t('learning.lesson.attachments')} />}
      <RowGroup>
        {files.map((file) => (
          <AttachmentRow key={getFileId(file)} file={file} />
        ))}
      </RowGroup>
    </>
  );
}
