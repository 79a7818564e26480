import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/config/theme';

import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';
import { useTheme } from './useTheme';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors.divider };
  return (
    <Stack accessible role="progressbar" aria-busy aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.tile, fillStyle]} />
            <Stack flex={1} gap={10}>
              <View style={[styles.title, fillStyle]} />
              <View style={[styles.subtitle, fillStyle]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: radii.control },
  title: { width: '70%', height: 14, borderRadius: radii.pill },
  subtitle: { width: '45%', height: 12, borderRadius: radii.pill },
});
