import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/useTheme';
import { spacing } from '@/config/theme';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { MarkdownImage } from './MarkdownImage';
import { markdownParser } from './markdownParser';
import { createMarkdownStyles, READING_LINE_HEIGHT } from './markdownStyles';

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" style={styles.heading}>
    {children}
  </View>
);

const renderListItem: RenderFunction = (node, children, [list]) => (
  <Row key={node.key} align="flex-start" gap={spacing.tiny}>
    <Text variant="button" color="primary" style={styles.marker}>
      {list?.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + node.index}.` : '•'}
    </Text>
    <Stack flex={1} gap={spacing.small}>
      {children}
    </Stack>
  </Row>
);

const RENDER_RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  list_item: renderListItem,
  image: ({ key, attributes }) => (
    <MarkdownImage key={key} url={attributes.src} description={attributes.alt} />
  ),
};

export function LessonMarkdown({ markdown }: { markdown: string }): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const theme = useTheme();

  /** Returns false, so that the library does not open url again. */
  function openLink(url: string): boolean {
    Linking.openURL(url).catch(() => showMessage(t('learning.lesson.linkError')));
    return false;
  }

  return (
    <Markdown
      markdownit={markdownParser}
      rules={RENDER_RULES}
      style={createMarkdownStyles(theme)}
      onLinkPress={openLink}
    >
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.small },
  marker: { minWidth: spacing.gutter, lineHeight: READING_LINE_HEIGHT },
});
