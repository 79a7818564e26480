import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing, type Tone } from '@/config/theme';
import { TileGrid } from './TileGrid';

interface QuickActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function QuickAction({ label, icon, tone, onPress }: QuickActionProps): ReactElement {
  return (
    <Card gap={spacing.small} accessibilityLabel={label} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="secondaryStrong" color="text" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <TileGrid>
      <QuickAction
        label={t('home.actions.logHours')}
        icon="clock-plus-outline"
        tone="primary"
        onPress={() => navigate('LogEntryForm', {})}
      />
      <QuickAction
        label={t('home.actions.capture')}
        icon="camera-outline"
        tone="figure"
        onPress={() => navigate('EvidenceForm', {})}
      />
      <QuickAction
        label={t('home.actions.schedule')}
        icon="calendar-month-outline"
        tone="info"
        onPress={() => navigate('Schedule')}
      />
      <QuickAction
        label={t('home.actions.documents')}
        icon="file-document-outline"
        tone="warning"
        onPress={() => navigate('Documents')}
      />
      <QuickAction
        label={t('home.actions.enrolment')}
        icon="map-marker-path"
        tone="figure"
        onPress={() => navigate('Enrolment')}
      />
      <QuickAction
        label={t('home.actions.credentials')}
        icon="certificate-outline"
        tone="success"
        onPress={() => navigate('Credentials')}
      />
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.small },
});
