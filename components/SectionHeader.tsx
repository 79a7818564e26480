import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';

import { Button, type Action } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="secondaryStrong" color="textSecondary" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.small },
  title: { flex: 1 },
  detail: { maxWidth: '55%' },
  action: { maxWidth: '55%', marginVertical: -spacing.gap },
});
