import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';

import { Button, type Action } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const endStyle = !hasLargeText && styles.end;
  return (
    <Row style={styles.header}>
      <Text
        role="heading"
        variant="section"
        style={hasLargeText ? styles.wrappingTitle : styles.title}
      >
        {title}
      </Text>
      {!!detail && (
        <Text variant="secondaryStrong" color="textSecondary" align="right" style={endStyle}>
          {detail}
        </Text>
      )}
      {action && <Button variant="text" {...action} style={[styles.action, endStyle]} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.small },
  title: { flex: 1 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '55%' },
  action: { marginVertical: -spacing.gap },
});
