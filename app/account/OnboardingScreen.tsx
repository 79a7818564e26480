import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { HeroScreen } from '@/components/HeroScreen';
import { Row } from '@/components/Row';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useSystemBack } from '@/components/useSystemBack';
import { spacing } from '@/config/theme';
import { ONBOARDING_PAGES, OnboardingIllustration } from './OnboardingIllustration';

/** The illustration takes the height of the window less this. */
const TEXT_AND_FOOTER_HEIGHT = 470;

export function OnboardingScreen({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function showPage(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
    setPageIndex(index);
  }

  useSystemBack(pageIndex > 0 ? () => showPage(pageIndex - 1) : undefined);

  return (
    <ScreenFrame
      footer={
        pageIndex < ONBOARDING_PAGES.length - 1 ? (
          <Row>
            <Button flex={1} variant="secondary" label={t('common.skip')} onPress={onFinish} />
            <Button flex={2} label={t('common.next')} onPress={() => showPage(pageIndex + 1)} />
          </Row>
        ) : (
          <Button label={t('account.onboarding.finish')} onPress={onFinish} />
        )
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        contentContainerStyle={styles.pages}
      >
        {ONBOARDING_PAGES.map((page, index) => (
          <View key={page} aria-hidden={index !== pageIndex} style={[styles.pages, { width }]}>
            <HeroScreen
              hero={
                !hasLargeText && (
                  <Stack
                    aria-hidden
                    justify="center"
                    style={{ minHeight: height - TEXT_AND_FOOTER_HEIGHT }}
                  >
                    <OnboardingIllustration page={page} />
                  </Stack>
                )
              }
            >
              <Stack gap={spacing.small} style={styles.text}>
                <Text variant="label" color="primary">
                  {t('account.onboarding.position', {
                    pageNumber: index + 1,
                    pageCount: ONBOARDING_PAGES.length,
                  })}
                </Text>
                <Text role="heading" variant="figure">
                  {t(`account.onboarding.${page}.title`)}
                </Text>
                <Text color="textSecondary">{t(`account.onboarding.${page}.message`)}</Text>
              </Stack>
            </HeroScreen>
          </View>
        ))}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ pages: { height: '100%' }, text: { marginTop: spacing.gap } });
