import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/config/theme';
import { useDialog } from '@/contexts/DialogContext';
import { insertLink, toggleInlineFormat, toggleLineFormat } from '@/domain/authoring/formatting';
import { parseLink } from '@/domain/learning/links';
import type { TextEdit } from './useBodyEditor';

const MAX_LINK_LENGTH = 2000;

const INLINE_BUTTONS = [
  { format: 'bold', icon: 'format-bold' },
  { format: 'italic', icon: 'format-italic' },
] as const;

const LINE_BUTTONS = [
  { format: 'heading', icon: 'format-size' },
  { format: 'bulletList', icon: 'format-list-bulleted' },
  { format: 'numberedList', icon: 'format-list-numbered' },
  { format: 'note', icon: 'alert-outline' },
] as const;

export function FormattingToolbar({
  onEdit,
}: {
  onEdit: (editText: TextEdit) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { prompt } = useDialog();
  const placeholder = t('authoring.toolbar.placeholder');

  async function promptForLink(refusedText?: string): Promise<void> {
    const typedText = await prompt({
      title: t('authoring.toolbar.link'),
      message: t(refusedText ? 'authoring.toolbar.invalidLink' : 'authoring.toolbar.linkHint'),
      label: t('authoring.toolbar.linkAddress'),
      confirmLabel: t('common.add'),
      maxLength: MAX_LINK_LENGTH,
      initialValue: refusedText,
      isMultiline: false,
    });
    const url = typedText && parseLink(typedText);
    if (url) {
      onEdit((state) => insertLink(state, url));
    } else if (typedText) {
      await promptForLink(typedText);
    }
  }

  function renderButton(icon: IconName, label: string, onPress: () => void): ReactElement {
    return (
      <IconButton
        key={icon}
        variant="plain"
        color="figure"
        icon={icon}
        label={label}
        onPress={onPress}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {INLINE_BUTTONS.map(({ format, icon }) =>
        renderButton(icon, t(`authoring.toolbar.${format}`), () =>
          onEdit((state) => toggleInlineFormat(state, format, placeholder)),
        ),
      )}
      {LINE_BUTTONS.map(({ format, icon }) =>
        renderButton(icon, t(`authoring.toolbar.${format}`), () =>
          onEdit((state) => toggleLineFormat(state, format)),
        ),
      )}
      {renderButton('link-variant', t('authoring.toolbar.link'), () => void promptForLink())}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.tiny },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.small },
});
