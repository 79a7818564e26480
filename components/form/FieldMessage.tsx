import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldMessageProps {
  errorMessage?: string;
  /** Displayed while there is no errorMessage. */
  hint?: string;
}

export function FieldMessage({ errorMessage, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(errorMessage);
  if (errorMessage) {
    return (
      <Row accessible role="alert" aria-live="polite" gap={6} align="flex-start">
        <Icon name="alert-circle" size={18} color="error" />
        <Text variant="secondary" color="error" style={styles.message}>
          {errorMessage}
        </Text>
      </Row>
    );
  }
  return hint ? <Text variant="secondary">{hint}</Text> : null;
}

const styles = StyleSheet.create({ message: { flex: 1 } });
