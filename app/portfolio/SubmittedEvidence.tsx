import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { StatusChip } from '@/components/StatusChip';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/components/useFormatters';
import { sizes } from '@/config/theme';
import { useSession } from '@/contexts/SessionContext';
import { useNow } from '@/contexts/useNow';
import { getEvidenceModuleLabel } from '@/domain/portfolio/getEvidenceModuleLabel';
import type { Evidence } from '@/domain/portfolio/types';
import { EvidenceContent } from './EvidenceContent';

/** One submitted version, with a link to the item's other versions. */
export function SubmittedEvidence({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTimeAgo } = useFormatters();
  const { user } = useSession();
  const now = useNow();
  const { itemId, learnerId, version } = evidence;
  const hasOtherVersions = version > 1 || !evidence.isLatestVersion;
  const adjacentVersion = evidence.isLatestVersion ? version - 1 : version + 1;
  const bylineParts = [
    ...(learnerId === user.id ? [] : [evidence.learnerName]),
    getEvidenceModuleLabel(evidence),
    formatTimeAgo(evidence.submittedAt, now),
  ];
  return (
    <EvidenceContent
      evidence={evidence}
      files={evidence.media}
      byline={bylineParts.join(' · ')}
      galleryAccessory={
        hasOtherVersions && (
          <Touchable
            onPress={() =>
              navigation.navigate('EvidenceHistory', {
                itemId,
                learnerId,
                initialVersion: adjacentVersion,
              })
            }
            style={styles.historyButton}
          >
            <StatusChip tone="figure" label={t('portfolio.history.open', { version })} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  historyButton: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
